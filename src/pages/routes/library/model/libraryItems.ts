import { useMemo } from 'react';
import { useSummaries } from '@/shared/session';
import type { RecordType, Summaries } from '@/shared/sync';

export type LibraryItem = {
  [Type in RecordType]: { recordType: Type; summary: Summaries[Type] };
}[RecordType];

function getItemTimeMs({ recordType, summary }: LibraryItem): number {
  return Date.parse(recordType === 'ride' ? summary.startedAt : summary.createdAt);
}

/** Returns the newest item first. */
export function useLibraryItems(recordType: RecordType): LibraryItem[] {
  const summaries = useSummaries(recordType);
  return useMemo(
    () =>
      summaries
        .map((summary) => ({ recordType, summary }) as LibraryItem)
        .sort((first, second) => getItemTimeMs(second) - getItemTimeMs(first)),
    [recordType, summaries]
  );
}
