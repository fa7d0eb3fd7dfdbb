import type { RideSignal } from '@/shared/platform';
import confirmation from '../../../../assets/sounds/confirmation.wav';
import warning from '../../../../assets/sounds/warning.wav';

export const toneAssets: Record<RideSignal, number> = { warning, confirmation };
