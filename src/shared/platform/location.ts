import type { Position } from '@dustbook/core/geometry';
import type { RidePoint } from '../api';

/** A reason why the phone cannot navigate. */
export type LocationRestriction = 'denied' | 'approximate' | 'services_off';
export type LocationAccess = 'granted' | LocationRestriction;

interface PermissionOptions {
  /** When false, no system dialog appears. */
  canAskPermission: boolean;
}

export interface LocationUpdateOptions {
  intervalS: number;
  /** Fixes can arrive more often than `intervalS`, late, twice and in any order. */
  onFixes: (fixes: RidePoint[]) => Promise<void>;
}

export interface LocationService {
  /** Resolves to null without permission, or when the phone finds no position. It may be approximate. */
  getCurrentPosition: (options: PermissionOptions) => Promise<Position | null>;
  getAccess: (options: PermissionOptions) => Promise<LocationAccess>;
  /** False once the permission is granted or refused. iOS forgets a refusal with each launch. */
  canRequestBackgroundAccess: () => Promise<boolean>;
  requestBackgroundAccess: () => Promise<void>;
  /** Opens the system settings in which the rider can lift `restriction`. */
  openSettings: (restriction: LocationRestriction) => Promise<void>;
  /** Must be called in the foreground. The updates then continue in the background. */
  startUpdates: (options: LocationUpdateOptions) => Promise<void>;
  /** Also stops the updates that an earlier process started. */
  stopUpdates: () => Promise<void>;
}
