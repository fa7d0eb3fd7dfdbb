/** Sorts `notes` by distance and sets `index` and `partialDistM`. Equal distances keep their order. */
export function renumberNotes<Note extends { totalDistM: number }>(
  notes: readonly Note[]
): (Note & { index: number; partialDistM: number })[] {
  const sortedNotes = [...notes].sort((first, second) => first.totalDistM - second.totalDistM);
  return sortedNotes.map((note, index) => ({
    ...note,
    index,
    partialDistM: note.totalDistM - (index === 0 ? 0 : sortedNotes[index - 1].totalDistM),
  }));
}
