import type { AccessWarning, RouteSegment } from '@dustbook/core/route';
import { listSpanRuns, type RouteLine } from './routeLine';

export function listSegments(line: RouteLine): RouteSegment[] {
  return listSpanRuns(line, (span) => span.surface).map(({ fromIdx, toIdx, value: surface }) => ({
    fromIdx,
    toIdx,
    kind: surface === 'paved' ? 'road' : 'offroad',
    surface,
  }));
}

export function listAccessWarnings(line: RouteLine): AccessWarning[] {
  return listSpanRuns(line, (span) => span.way?.motorAccess ?? 'allowed').flatMap(
    ({ startDistM, endDistM, value: restriction }) =>
      restriction === 'allowed' ? [] : { startDistM, endDistM, restriction }
  );
}
