import {
  Place,
  RideSummary,
  RouteSummary,
  TrackSummary,
  type Ride,
  type Route,
  type Track,
} from '../api';

/** The part of each record that is held in AsyncStorage and in memory. */
export interface Summaries {
  track: TrackSummary;
  route: RouteSummary;
  ride: RideSummary;
  place: Place;
}

/** The whole record. When its summary has a `contentId`, it is stored in the file of that name. */
export interface Records {
  track: Track;
  route: Route;
  ride: Ride;
  place: Place;
}

export type RecordType = keyof Records;
export type Summary = Summaries[RecordType];

export interface RecordKey {
  recordType: RecordType;
  recordId: string;
}

const SUMMARY_SCHEMAS = {
  track: TrackSummary,
  route: RouteSummary,
  ride: RideSummary,
  place: Place,
};

export function extractSummary(recordType: RecordType, record: Records[RecordType]): Summary {
  return SUMMARY_SCHEMAS[recordType].parse(record);
}

export function getContentId(summary: Summary): string | undefined {
  return 'contentId' in summary ? summary.contentId : undefined;
}

/** A version number names one line, except in a draft and in a route that was purged and created again. */
export function hasSameLine(first: RouteSummary, second: RouteSummary): boolean {
  return (
    first.id === second.id &&
    first.createdAt === second.createdAt &&
    first.version === second.version &&
    first.version > 0
  );
}
