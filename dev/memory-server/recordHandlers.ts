import { randomUUID } from 'expo-crypto';
import { buildTrack } from '@/entities/track';
import {
  PlaceInput,
  ProfileInput,
  Rename,
  Ride,
  RideInput,
  TrackInput,
  UploadFileParams,
  type StoredFile,
} from '@/shared/api';
import { encodeOutline } from '@/shared/lib/lines';
import type { RecordType } from '@/shared/sync';
import type { MemoryRecords } from './memoryRecords';
import type { RequestHandlers } from './memoryRequest';

const DEFAULT_PAGE_SIZE = 50;

function createCommonHandlers(records: MemoryRecords, recordType: RecordType): RequestHandlers {
  const path = `/${recordType}s/:id`;
  return {
    [`GET ${path}`]: ({ params }) => records.getRecord(recordType, params.id),
    [`PATCH ${path}`]: ({ params: { id }, query, body }) =>
      records.applyEdit(id, query, () =>
        records.saveRecord(recordType, {
          ...records.getRecord(recordType, id, true),
          ...Rename.parse(body),
        })
      ),
    [`DELETE ${path}`]: ({ params: { id }, query }) =>
      records.applyEdit(id, query, () =>
        records.saveRecord(recordType, records.getRecord(recordType, id, true), true)
      ),
  };
}

export function createRecordHandlers(records: MemoryRecords): RequestHandlers {
  const ownerId = records.user.id;
  return {
    ...createCommonHandlers(records, 'track'),
    ...createCommonHandlers(records, 'route'),
    ...createCommonHandlers(records, 'ride'),
    'GET /sync/changes': ({ query }) =>
      records.listChanges(Number(query.cursor ?? 0), Number(query.limit ?? DEFAULT_PAGE_SIZE)),
    'GET /me': () => records.user,
    'PATCH /me': ({ query, body }) =>
      records.applyEdit(ownerId, query, () => {
        records.user = { ...records.user, ...ProfileInput.parse(body) };
      }),
    'PUT /tracks/:id': ({ params: { id }, query, body }) =>
      records.applyEdit(id, query, () => {
        const { contentId = randomUUID(), ...input } = TrackInput.parse(body);
        const createdAt = records.findRecord('track', id, true)?.createdAt;
        records.saveRecord('track', {
          ...buildTrack({ ...input, id, ownerId, createdAt }),
          contentId,
        });
      }),
    'GET /places/:id': ({ params }) => records.getRecord('place', params.id),
    'DELETE /places/:id': ({ params: { id }, query }) =>
      records.applyEdit(id, query, () => {
        const place = records.findRecord('place', id);
        if (place) records.saveRecord('place', place, true);
      }),
    'PUT /places/:id': ({ params: { id }, query, body }) =>
      records.applyEdit(id, query, () => {
        const createdAt = records.findRecord('place', id)?.createdAt ?? new Date().toISOString();
        records.saveRecord('place', { ...PlaceInput.parse(body), id, ownerId, createdAt });
      }),
    'PUT /rides/:id': ({ params: { id }, query, body }) =>
      records.applyEdit(id, query, () => {
        const input = RideInput.parse(body);
        records.saveRecord(
          'ride',
          Ride.parse({
            contentId: randomUUID(),
            ...input,
            id,
            userId: ownerId,
            scoredBy: 'phone',
            pointCount: input.points.length,
            outline: encodeOutline(input.points),
          })
        );
      }),
    'POST /files': ({ query, body }): StoredFile => ({
      ...UploadFileParams.parse(query),
      sizeBytes: body instanceof ArrayBuffer ? body.byteLength : 0,
      createdAt: new Date().toISOString(),
    }),
  };
}
