import {
  MAX_GROUP_COUNT_PER_USER,
  MAX_GROUP_TRIP_COUNT,
  MAX_RECORD_COUNT_PER_USER,
  MAX_ROUTE_NOTE_COUNT,
  MAX_ROUTE_PLAN_ITEM_COUNT,
} from '@dustbook/core/limits';
import type { Transaction } from '../database/database';
import { ConflictError } from '../errors';
import { countRecords, type CountedRecordType } from './repository';

const MAX_COUNTS: Record<CountedRecordType, number> = {
  track: MAX_RECORD_COUNT_PER_USER,
  route: MAX_RECORD_COUNT_PER_USER,
  place: MAX_RECORD_COUNT_PER_USER,
  group: MAX_GROUP_COUNT_PER_USER,
  trip: MAX_GROUP_TRIP_COUNT,
  waypoint: MAX_ROUTE_PLAN_ITEM_COUNT,
  speed_zone: MAX_ROUTE_PLAN_ITEM_COUNT,
  note: MAX_ROUTE_NOTE_COUNT,
};

/**
 * Call it after a write that can add a record to the user, route or group `parentId`. Above the
 * limit it throws `<recordType>_limit_reached`, which rolls `transaction` back.
 */
export async function enforceCountLimit(
  transaction: Transaction,
  recordType: CountedRecordType,
  parentId: string
): Promise<void> {
  const maxCount = MAX_COUNTS[recordType];
  if ((await countRecords(transaction, recordType, parentId)) <= maxCount) return;
  throw new ConflictError(
    `${recordType}_limit_reached`,
    `parentId=${parentId} has reached maxCount=${maxCount} of recordType=${recordType}`,
    { maxCount }
  );
}
