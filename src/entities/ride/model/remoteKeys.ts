import { z } from 'zod';
import type { Setting } from '@/shared/settings';

export const REMOTE_ACTIONS = [
  'nextNote',
  'previousNote',
  'increaseCounter',
  'decreaseCounter',
  'resetPartial',
  'switchMode',
  'toggleLock',
] as const;

export type RemoteAction = (typeof REMOTE_ACTIONS)[number];

/** The key of each action, as `RemoteKeyListener` reports it. */
export type RemoteKeys = Partial<Record<RemoteAction, string>>;

export const REMOTE_PRESETS: Record<'keyboard' | 'media', RemoteKeys> = {
  keyboard: {
    nextNote: 'ArrowDown',
    previousNote: 'ArrowUp',
    increaseCounter: 'ArrowRight',
    decreaseCounter: 'ArrowLeft',
    resetPartial: 'F6',
  },
  // Android's key codes for next, previous, volume up, volume down and play/pause.
  media: {
    nextNote: '87',
    previousNote: '88',
    increaseCounter: '24',
    decreaseCounter: '25',
    resetPartial: '85',
  },
};

export const remoteKeysSetting: Setting<RemoteKeys> = {
  key: 'remoteKeys',
  schema: z.partialRecord(z.enum(REMOTE_ACTIONS), z.string()),
  defaultValue: REMOTE_PRESETS.keyboard,
};

export function findRemoteAction(keys: RemoteKeys, key: string): RemoteAction | undefined {
  return REMOTE_ACTIONS.find((action) => keys[action] === key);
}

/** Takes `key` away from the action that had it. Null leaves `action` without a key. */
export function assignRemoteKey(
  keys: RemoteKeys,
  action: RemoteAction,
  key: string | null
): RemoteKeys {
  const otherKeys = Object.fromEntries(
    Object.entries(keys).filter(
      ([otherAction, otherKey]) => otherAction !== action && otherKey !== key
    )
  );
  return key === null ? otherKeys : { ...otherKeys, [action]: key };
}
