import { randomUUID } from 'node:crypto';
import { getPositionAtDistance, normalizeBearingDeg, type Position } from '@dustbook/core/geometry';
import type { Maneuver, RoadbookNote } from '@dustbook/core/roadbook';
import { formatNoteText } from '@dustbook/core/wording';
import { roundPosition } from '../road-graph/edgeGeometry';
import { createEnglishTranslator } from './englishTranslator';
import type { RouteEvent } from './maneuvers/routeEvent';
import { measureNoteFrames } from './noteFrame';
import { findFirstTurn, type NoteGroup } from './noteGroups';
import { assignIcons } from './noteIcons';
import type { RouteAnalysis } from './routeAnalysis';
import type { RouteLine } from './routeLine';
import { layOutTulip } from './tulips/tulipLayout';

function locateDistance(line: RouteLine, distM: number): Position {
  return roundPosition(getPositionAtDistance(line, distM));
}

function toManeuver(line: RouteLine, { shape, isMappedBend, ...fields }: RouteEvent): Maneuver {
  return Object.assign(fields, locateDistance(line, fields.distM));
}

export function writeNotes(
  { line, junctions, landmarkPasses }: RouteAnalysis,
  groups: readonly NoteGroup[]
): RoadbookNote[] {
  const translate = createEnglishTranslator();
  const frames = measureNoteFrames(line, groups);
  const icons = assignIcons(groups, landmarkPasses);
  return groups.map((group, index) => {
    const totalDistM = group.distM;
    const maneuvers = group.events.map((event) => toManeuver(line, event));
    return {
      id: randomUUID(),
      index,
      totalDistM,
      partialDistM: totalDistM - (index === 0 ? 0 : groups[index - 1].distM),
      // A sum of the angles would cancel in an S-bend.
      turnAngleDeg: findFirstTurn(group)?.turn?.angleDeg ?? 0,
      capDeg: normalizeBearingDeg(Math.round(frames[index].exitHeadingDeg)),
      icons: icons[index],
      text: formatNoteText({ maneuvers, totalDistM }, translate),
      edited: false,
      dangerLevel: 0,
      position: locateDistance(line, totalDistM),
      maneuvers,
      tulip: layOutTulip(line, junctions, group, frames[index]),
    };
  });
}
