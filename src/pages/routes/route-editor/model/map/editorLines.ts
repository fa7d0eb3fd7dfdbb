import { slicePath } from '@dustbook/core/geometry';
import { mapColors } from '@/shared/config';
import { createCasingLine, LINE_WIDTH, type MapLine } from '@/shared/map';
import { listControlDistancesM, type Draft } from '../draft/draft';
import { isStraightLeg, orientDistanceM, type DraftLeg } from '../draft/draftLeg';

const ZONE_LINE_WIDTH = 15;

function getLegColor({ status }: DraftLeg, isSelected: boolean): string {
  if (status === 'routing') return mapColors.secondary;
  return isSelected ? mapColors.tulipRoute : mapColors.accent;
}

/** Returns one line for each leg that a zone covers. */
function createZoneLines({ legs, speedZones }: Draft): MapLine[] {
  const startDistancesM = listControlDistancesM(legs);
  return speedZones
    .filter(({ start, end }) => start.isOnLine && end.isOnLine)
    .flatMap(({ id, start, end }) =>
      legs.flatMap((leg, index) => {
        const { displayPath, lengthM } = leg.line;
        const fromM = Math.max(0, start.distM - startDistancesM[index]);
        const toM = Math.min(lengthM, end.distM - startDistancesM[index]);
        if (fromM >= toM) return [];
        const boundsM = [orientDistanceM(leg, fromM), orientDistanceM(leg, toM)];
        const positions =
          toM - fromM === lengthM
            ? displayPath.positions
            : slicePath(displayPath, Math.min(...boundsM), Math.max(...boundsM));
        return {
          id: `${id}-${leg.line.id}`,
          positions,
          color: mapColors.speedZone,
          width: ZONE_LINE_WIDTH,
        };
      })
    );
}

/** An unchanged leg keeps its id and its `positions` array, so the map does not receive it again. */
export function createEditorLines(draft: Draft, selectedLegIndex: number | null): MapLine[] {
  const legLines = draft.legs.map((leg, index): MapLine => ({
    id: leg.line.id,
    positions: leg.line.displayPath.positions,
    color: getLegColor(leg, index === selectedLegIndex),
    width: LINE_WIDTH,
    isDashed: isStraightLeg(leg),
  }));
  return [
    ...createZoneLines(draft),
    ...legLines.map(({ id, positions }) => createCasingLine(id, positions)),
    ...legLines,
  ];
}
