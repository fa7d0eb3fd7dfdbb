import type { RoadbookRow } from '@dustbook/core/roadbook';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import type { NoteEdit } from './noteEdit';

interface RowViewport {
  listRef: RefObject<FlashListRef<RoadbookRow> | null>;
  getMiddleIndex: () => number;
  isLastRowVisible: () => boolean;
  scrollToRow: (index: number) => void;
}

/** Reads which rows the list shows, and scrolls to the row of `lastEdit` when it is out of view. */
export function useRowViewport(rows: RoadbookRow[], lastEdit: NoteEdit | null): RowViewport {
  const listRef = useRef<FlashListRef<RoadbookRow>>(null);
  const lastIndex = rows.length - 1;
  const editedIndex = lastEdit ? rows.findIndex(({ note }) => note.id === lastEdit.noteId) : -1;

  useEffect(() => {
    const list = listRef.current;
    if (!list || editedIndex === -1) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    // The first and the last of the visible rows can be mostly hidden.
    if (editedIndex > startIndex && editedIndex < endIndex) return;
    void list.scrollToIndex({ index: editedIndex, viewPosition: 0.5 });
  }, [editedIndex]);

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
