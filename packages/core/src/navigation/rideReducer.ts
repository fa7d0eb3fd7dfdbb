import { advanceCurrentNote, setAutomaticAdvance, stepCurrentNote } from './currentNote';
import { detectFinish } from './finish';
import { filterFix } from './fixFilter';
import { applyFix, applyRelocation } from './fixReducer';
import type { PreparedRoute } from './preparedRoute';
import { advanceClock } from './rideClock';
import type { RideEvent } from './rideEvent';
import { createRideState, getProgressM, type RideState } from './rideState';
import { correctSelectedCounter } from './tripmaster';

/** GPS noise moves progress backward by less than this, so it never brings a passed note back. */
const NOTE_HYSTERESIS_M = 40;

type FixEvent = Extract<RideEvent, { type: 'fix' }>;

/** A pure function: it reads no clock and changes none of its arguments. */
export function reduceRide(route: PreparedRoute, state: RideState, event: RideEvent): RideState {
  if (event.type === 'fix') return reduceFix(route, state, event);
  const clock = advanceClock(state.clock, event);
  return applyProgressRules(route, { ...reduceControl(route, state, event), clock });
}

/** Rebuilds the state from the events of a ride log, in the order in which they were logged. */
export function replayRide(route: PreparedRoute, events: readonly RideEvent[]): RideState {
  return events.reduce((state, event) => reduceRide(route, state, event), createRideState(route));
}

function reduceFix(route: PreparedRoute, state: RideState, event: FixEvent): RideState {
  const { filter, acceptedFixes, isRelocation } = filterFix(state.filter, event);
  if (acceptedFixes.length === 0) return filter === state.filter ? state : { ...state, filter };
  let nextState: RideState = { ...state, filter, clock: advanceClock(state.clock, event) };
  acceptedFixes.forEach((fix, index) => {
    nextState =
      isRelocation && index === 0
        ? applyRelocation(route, nextState, fix)
        : applyFix(route, nextState, fix);
  });
  return applyProgressRules(route, nextState);
}

function reduceControl(
  { notes }: PreparedRoute,
  state: RideState,
  event: Exclude<RideEvent, FixEvent>
): RideState {
  const { tripmaster, currentNote } = state;
  switch (event.type) {
    case 'start':
    case 'tick':
      return state;
    case 'correct_counter':
      return { ...state, tripmaster: correctSelectedCounter(tripmaster, event.deltaM) };
    case 'select_counter':
      return { ...state, tripmaster: { ...tripmaster, selectedCounter: event.counter } };
    case 'reset_partial':
      return { ...state, tripmaster: { ...tripmaster, partialM: 0 } };
    case 'set_total_to_note': {
      const totalM = notes[event.noteIndex]?.totalDistM ?? tripmaster.totalM;
      return { ...state, tripmaster: { ...tripmaster, totalM } };
    }
    case 'step_note':
      return { ...state, currentNote: stepCurrentNote(notes, currentNote, event.offset) };
    case 'set_automatic_advance':
      return { ...state, currentNote: setAutomaticAdvance(notes, currentNote, event.isEnabled) };
  }
}

/** Runs after every event, because a correction changes the progress on a roadbook-only route. */
function applyProgressRules(route: PreparedRoute, state: RideState): RideState {
  const isFinished = detectFinish(route, state);
  return applyNoteAdvance(
    route,
    isFinished === state.isFinished ? state : { ...state, isFinished }
  );
}

function applyNoteAdvance(route: PreparedRoute, state: RideState): RideState {
  const progressM = getProgressM(route, state);
  const hysteresisM = route.kind === 'geometry' ? NOTE_HYSTERESIS_M : 0;
  const currentNote = advanceCurrentNote(route.notes, state.currentNote, progressM, hysteresisM);
  if (currentNote === state.currentNote) return state;
  if (!currentNote.isAutomatic) return { ...state, currentNote };
  const partialM = progressM - (route.notes[currentNote.passedCount - 1]?.totalDistM ?? 0);
  return { ...state, currentNote, tripmaster: { ...state.tripmaster, partialM } };
}
