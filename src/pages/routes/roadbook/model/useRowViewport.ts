import type { RoadbookRow } from '@dustbook/core/roadbook';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';

interface RowViewport {
  listRef: RefObject<FlashListRef<RoadbookRow> | null>;
  getMiddleIndex: () => number;
  isLastRowVisible: () => boolean;
  scrollToRow: (index: number) => void;
}

/** Reads which rows the list shows, and scrolls to the changed note when it is out of view. */
export function useRowViewport(rows: RoadbookRow[], changedNoteId: string | null): RowViewport {
  const listRef = useRef<FlashListRef<RoadbookRow>>(null);
  const lastIndex = rows.length - 1;
  const changedIndex = rows.findIndex(({ note }) => note.id === changedNoteId);

  useEffect(() => {
    const list = listRef.current;
    if (!list || changedIndex === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The first and the last of the visible rows can be mostly hidden.
    if (changedIndex > startIndex && changedIndex < endIndex) return;
    void list.scrollToIndex({ index: changedIndex, viewPosition: 0.5 });
  }, [changedIndex]);

  function getVisibleIndices(): { startIndex: number; endIndex: number } {
    return listRef.current?.computeVisibleIndices() ?? { startIndex: 0, endIndex: 0 };
  }

  return {
    listRef,
    getMiddleIndex() {
      const { startIndex, endIndex } = getVisibleIndices();
      return Math.max(0, Math.min(Math.floor((startIndex + endIndex) / 2), lastIndex));
    },
    isLastRowVisible: () => getVisibleIndices().endIndex >= lastIndex,
    scrollToRow: (index) => void listRef.current?.scrollToIndex({ index }),
  };
}
