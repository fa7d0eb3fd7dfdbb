import { createAnchorAtPosition } from './anchors';
import { measureLegsM, type Anchor, type Draft } from './draft';
import { getLegStart, type DraftLeg } from './draftLeg';
import { mapAnchors } from './planEdits';

/**
 * Replaces the legs from `startIndex` up to `endIndex` (exclusive) with at least one new leg.
 * Waypoints and speed zones keep their coordinates and get their distances on the new line.
 */
export function replaceLegs(
  draft: Draft,
  startIndex: number,
  endIndex: number,
  newLegs: DraftLeg[]
): Draft {
  const startDistM = measureLegsM(draft.legs.slice(0, startIndex));
  const oldEndDistM = measureLegsM(draft.legs.slice(0, endIndex));
  const lengthChangeM = startDistM + measureLegsM(newLegs) - oldEndDistM;

  function updateAnchor(anchor: Anchor): Anchor {
    const isOnReplacedLeg = anchor.distM >= startDistM && anchor.distM <= oldEndDistM;
    if (isOnReplacedLeg || !anchor.isOnLine) {
      const newAnchor = createAnchorAtPosition(newLegs, anchor.position, anchor.distM - startDistM);
      if (isOnReplacedLeg || newAnchor.isOnLine)
        return { ...newAnchor, distM: startDistM + newAnchor.distM };
    }
    return anchor.distM < startDistM ? anchor : { ...anchor, distM: anchor.distM + lengthChangeM };
  }

  const legs = [...draft.legs.slice(0, startIndex), ...newLegs, ...draft.legs.slice(endIndex)];
  return {
    ...draft,
    ...mapAnchors(draft, updateAnchor),
    start: getLegStart(legs[0]),
    legs,
    isLineEdited: true,
  };
}
