import {
  getGeneratedDistM,
  selectTurnType,
  type Maneuver,
  type RoadbookNote,
  type Turn,
} from '../roadbook';

export type GeneratedNote = Pick<RoadbookNote, 'maneuvers' | 'totalDistM'>;
export type AdjustedNote = GeneratedNote & Pick<RoadbookNote, 'adjustment'>;

/** A small correction keeps a specific type such as `keep_left`, and a roundabout stays one. */
function adjustTurn(turn: Turn, changeDeg: number): Turn {
  const angleDeg = turn.angleDeg + changeDeg;
  const type = selectTurnType(angleDeg);
  const isSimilar = type === selectTurnType(turn.angleDeg) && angleDeg * turn.angleDeg >= 0;
  return { type: isSimilar || turn.type === 'roundabout' ? turn.type : type, angleDeg };
}

/** Returns what the wording describes: the maneuvers with the rider's angle, seen from the pin. */
export function applyAdjustment(note: AdjustedNote): GeneratedNote {
  const totalDistM = getGeneratedDistM(note);
  const changeDeg = note.adjustment?.angleDeg ?? 0;
  if (changeDeg === 0) return { maneuvers: note.maneuvers, totalDistM };

  const ahead = note.maneuvers.filter(({ distM }) => distM >= totalDistM);
  const target = ahead.find(({ turn }) => turn) ?? ahead.at(0);
  const maneuvers = note.maneuvers.flatMap((maneuver): Maneuver[] => {
    if (maneuver !== target) return [maneuver];
    if (maneuver.turn) return [{ ...maneuver, turn: adjustTurn(maneuver.turn, changeDeg) }];
    const { lat, lon, distM } = maneuver;
    const turn = { type: selectTurnType(changeDeg), angleDeg: changeDeg };
    return [maneuver, { kind: 'corner', lat, lon, distM, turn }];
  });
  return { maneuvers, totalDistM };
}
