import type { MeasuredPath } from '@dustbook/core/geometry';
import { renumberNotes, type RoadbookNote } from '@dustbook/core/roadbook';
import type { DetachedItem } from '../route-versions/schemas';
import { repositionOnPath } from '../routes/repositioning';
import type { StoredNote } from './repository';

const SAME_NOTE_TOLERANCE_M = 30;

interface MergedNotes {
  notes: RoadbookNote[];
  detachedItems: DetachedItem[];
}

/** Moves `editedNotes` onto `path`. Each replaces the generated note at its position, if there is one. */
export function mergeEditedNotes(
  currentNotes: RoadbookNote[],
  editedNotes: StoredNote[],
  path: MeasuredPath
): MergedNotes {
  let notes: StoredNote[] = currentNotes;
  const detachedItems: DetachedItem[] = [];
  for (const editedNote of editedNotes) {
    const totalDistM =
      editedNote.position && repositionOnPath(path, editedNote.position, editedNote.totalDistM);
    if (totalDistM === null) {
      detachedItems.push({ kind: 'note', label: editedNote.text });
      continue;
    }
    const replacedNote =
      notes.find((note) => note.id === editedNote.id) ??
      notes.find(
        (note) => !note.edited && Math.abs(note.totalDistM - totalDistM) <= SAME_NOTE_TOLERANCE_M
      );
    const movedNote = { ...editedNote, totalDistM, maneuvers: replacedNote?.maneuvers ?? [] };
    notes = [...notes.filter((note) => note !== replacedNote), movedNote];
  }
  return { notes: renumberNotes(notes), detachedItems };
}
