import { CORRECTION_STEP_M } from '@dustbook/core/navigation';
import type { RemoteAction, RideCommand } from '@/entities/ride';

/** The commands that both the screen's buttons and a remote send. */
export const RIDE_COMMANDS = {
  nextNote: { type: 'step_note', offset: 1 },
  previousNote: { type: 'step_note', offset: -1 },
  increaseCounter: { type: 'correct_counter', deltaM: CORRECTION_STEP_M },
  decreaseCounter: { type: 'correct_counter', deltaM: -CORRECTION_STEP_M },
  resetPartial: { type: 'reset_partial' },
} satisfies Partial<Record<RemoteAction, RideCommand>>;
