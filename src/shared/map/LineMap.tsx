import { computeBounds, type Position } from '@dustbook/core/geometry';
import { useCallback, useMemo, type ReactElement } from 'react';
import { mapColors } from '../config';
import { useStepsResult } from '../lib/steps';
import { createCasedLinesInSteps, createEndMarkers } from './lineStyles';
import { MapView } from './MapView';
import type { MapViewProps } from './mapViewProps';

interface LineMapProps extends Pick<MapViewProps, 'coveredInsets' | 'isInteractive' | 'markers'> {
  /** At least one position. */
  positions: readonly Position[];
}

/** A map that is fitted to one plain line. */
export function LineMap({ positions, markers = [], ...mapProps }: LineMapProps): ReactElement {
  const lines = useStepsResult(
    useCallback(() => createCasedLinesInSteps('line', positions, mapColors.accent), [positions])
  );
  const bounds = useMemo(() => computeBounds(positions), [positions]);
  return (
    <MapView
      {...mapProps}
      camera={{ bounds }}
      lines={lines ?? []}
      markers={[...createEndMarkers(positions), ...markers]}
    />
  );
}
