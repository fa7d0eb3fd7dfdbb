import { MAX_SHARE_CAPACITY } from '@dustbook/core/limits';
import { z } from 'zod';
import { ShareVisibility, type OwnShare, type ShareInput } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import type { ShareTarget } from './shareTargets';

const DEFAULT_CAPACITY = 20;
/** In kilometres or miles, as the rider's units say. */
const TRIM_RADII = [0.2, 0.5, 1, 2];
const DEFAULT_TRIM_RADIUS = 0.5;

export interface ShareValues {
  visibility: ShareVisibility;
  /** Empty when no group is selected. */
  groupId: string;
  /** The text of the field. */
  capacity: string;
  isTrimmed: boolean;
  trimRadiusM: number;
}

export type ShareSettings = Omit<ShareInput, 'kind' | 'targetId'>;

export function getMinCapacity(share: OwnShare | null): number {
  return Math.max(1, share?.ridersCount ?? 0);
}

export function createShareSchema(minCapacity: number): z.ZodType<ShareValues, ShareValues> {
  const isValidCapacity = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= minCapacity && Number(text) <= MAX_SHARE_CAPACITY;

  return z
    .object({
      visibility: ShareVisibility,
      groupId: z.string(),
      capacity: z
        .string()
        .trim()
        .refine(
          isValidCapacity,
          i18n.t('explore.sheet.capacityInvalid', { min: minCapacity, max: MAX_SHARE_CAPACITY })
        ),
      isTrimmed: z.boolean(),
      trimRadiusM: z.int(),
    })
    .refine(({ visibility, groupId }) => visibility !== 'group' || groupId !== '', {
      path: ['groupId'],
      error: i18n.t('explore.sheet.groupRequired'),
    });
}

/** Returns the selectable radii in ascending order. They include `currentRadiusM`. */
export function listTrimRadiiM(metersPerUnit: number, currentRadiusM: number): number[] {
  const radiiM = TRIM_RADII.map((radius) => Math.round(radius * metersPerUnit));
  return [...new Set([...radiiM, currentRadiusM])].sort((first, second) => first - second);
}

interface FormContext {
  /** Null for a new share. */
  share: OwnShare | null;
  /** The group from whose page the sheet was opened. */
  initialGroupId?: string;
  /** True when the record has a public share, so that it cannot get another. */
  isPublished?: boolean;
  /** False for a place and for a roadbook-only route. */
  hasLine: boolean;
  metersPerUnit: number;
}

/** A new share of a line is trimmed by default, because its ends are often the rider's home. */
export function getInitialValues({
  share,
  initialGroupId,
  isPublished,
  hasLine,
  metersPerUnit,
}: FormContext): ShareValues {
  const defaultRadiusM = Math.round(DEFAULT_TRIM_RADIUS * metersPerUnit);
  if (!share) {
    return {
      visibility: initialGroupId || isPublished ? 'group' : 'public',
      groupId: initialGroupId ?? '',
      capacity: String(DEFAULT_CAPACITY),
      isTrimmed: hasLine,
      trimRadiusM: defaultRadiusM,
    };
  }

  const radiusM = Math.max(share.trim.startM, share.trim.endM);
  return {
    visibility: share.visibility,
    groupId: share.groupId ?? '',
    capacity: String(share.capacity),
    isTrimmed: radiusM > 0,
    trimRadiusM: radiusM || defaultRadiusM,
  };
}

export function buildShareSettings(
  values: ShareValues,
  recordType: ShareTarget['recordType']
): ShareSettings {
  const radiusM = values.isTrimmed ? values.trimRadiusM : 0;
  return {
    visibility: values.visibility,
    groupId: values.visibility === 'group' ? values.groupId : null,
    capacity: Number(values.capacity),
    trim: recordType === 'place' ? undefined : { startM: radiusM, endM: radiusM },
  };
}
