import type { Fix } from './fix';
import type { Counter } from './tripmaster';

/** One line of a ride log. `t` is epoch milliseconds. */
export type RideEvent =
  | { type: 'start'; t: number; fixIntervalS: number }
  | ({ type: 'fix' } & Fix)
  /** Advances the elapsed time and the GPS-loss timeout only, so a log can omit it. */
  | { type: 'tick'; t: number }
  | { type: 'correct_counter'; t: number; deltaM: number }
  | { type: 'select_counter'; t: number; counter: Counter }
  | { type: 'reset_partial'; t: number }
  | { type: 'set_total_to_note'; t: number; noteIndex: number }
  | { type: 'step_note'; t: number; offset: 1 | -1 }
  | { type: 'set_automatic_advance'; t: number; isEnabled: boolean };
