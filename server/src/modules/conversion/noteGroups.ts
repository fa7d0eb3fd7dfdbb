import { MIN_NOTE_GAP_M } from '@dustbook/core/roadbook';
import { findPartitionIndex } from '@dustbook/core/search';
import { sortByDistance, type RouteEvent } from './maneuvers/routeEvent';

/** The events of one note, in route order. Those before `distM` are its approach. */
export interface NoteGroup {
  distM: number;
  events: RouteEvent[];
}

/** Returns the first turn that the text of the note names. */
export function findFirstTurn({ distM, events }: NoteGroup): RouteEvent | undefined {
  return events.find((event) => event.turn && event.distM >= distM);
}

/** Returns the note that takes a bend at `distM`: of two within 100 m, the one with the nearer event. */
function selectGroup(
  distM: number,
  previous: NoteGroup | undefined,
  next: NoteGroup | undefined
): NoteGroup | undefined {
  const isNearNext = next !== undefined && next.distM - distM < MIN_NOTE_GAP_M;
  if (!previous || distM - previous.distM >= MIN_NOTE_GAP_M) return isNearNext ? next : undefined;
  const previousEndDistM = Math.max(...previous.events.map((event) => event.distM));
  return isNearNext && next.distM - distM < distM - previousEndDistM ? next : previous;
}

function groupMainEvents(sortedEvents: readonly RouteEvent[]): NoteGroup[] {
  const groups: NoteGroup[] = [];
  for (const event of sortedEvents) {
    const group = selectGroup(event.distM, groups.at(-1), undefined);
    if (group) group.events.push(event);
    else groups.push({ distM: event.distM, events: [event] });
  }
  return groups;
}

/** Assigns every event to a note. Bends of mapped ways are assigned last, so they displace nothing. */
export function groupEvents(events: readonly RouteEvent[]): NoteGroup[] {
  const sortedEvents = sortByDistance(events);
  const mainGroups = groupMainEvents(sortedEvents.filter((event) => !event.isMappedBend));
  const bendGroups: NoteGroup[] = [];
  for (const bend of sortedEvents.filter((event) => event.isMappedBend)) {
    const nextIndex = findPartitionIndex(mainGroups, ({ distM }) => distM <= bend.distM);
    const previous =
      selectGroup(bend.distM, bendGroups.at(-1), undefined) ?? mainGroups[nextIndex - 1];
    const group = selectGroup(bend.distM, previous, mainGroups[nextIndex]);
    if (group) group.events.push(bend);
    else bendGroups.push({ distM: bend.distM, events: [bend] });
  }
  for (const group of mainGroups) group.events = sortByDistance(group.events);
  return sortByDistance([...mainGroups, ...bendGroups]);
}
