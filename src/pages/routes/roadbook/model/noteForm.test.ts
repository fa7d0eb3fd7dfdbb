import { getPositionAtDistance, measurePath } from '@dustbook/core/geometry';
import { importedRoadbook } from '@dev/fixtures/sampleRoadbooks';
import { sampleRoadbookOnlyRoute, sampleRoute } from '@dev/fixtures/sampleRecords';
import { getNoteWording } from '@/entities/roadbook';
import { createUnitFormatter } from '@/shared/i18n';
import { createEditTarget, createInsertionTarget, type EditTarget } from './editTarget';
import {
  applyFormValues,
  buildPreviewRow,
  createNoteSchema,
  getInitialValues,
  type NoteFormValues,
} from './noteForm';

const KILOMETERS = createUnitFormatter('km');
const MILES = createUnitFormatter('mi');

/** "Right onto track, then straight on after 60 m", at 2,854 m. */
const junction = createEditTarget(sampleRoute, sampleRoute.notes[2]);
const ford = createEditTarget(sampleRoute, sampleRoute.notes[5]);

function editNote(target: EditTarget, changes: Partial<NoteFormValues>, formatter = KILOMETERS) {
  return applyFormValues({ ...getInitialValues(target, formatter), ...changes }, target, formatter);
}

function listErrors(target: EditTarget, changes: Partial<NoteFormValues>) {
  const values = { ...getInitialValues(target, KILOMETERS), ...changes };
  return createNoteSchema(target, KILOMETERS)
    .safeParse(values)
    .error?.issues.map(({ message }) => message);
}

describe('wording', () => {
  it.each([
    ['an icon', { icons: ['rocks'] }],
    ['the distance', { distance: '1.90' }],
  ])('stays in the units of the rider after a change of %s', (_, changes) => {
    const note = editNote(junction, changes, MILES);

    expect(getNoteWording(note, 'mi')).toEqual(getNoteWording(junction.note, 'mi'));
  });

  it('names the new side after a change of the angle', () => {
    const note = editNote(junction, { turnAngleDeg: -90 });

    expect(getNoteWording(note, 'km').title).toBe('Left onto track, then straight on');
  });

  it('names a turn that the rider gives to a landmark', () => {
    expect(getNoteWording(editNote(ford, { turnAngleDeg: 90 }), 'km')).toEqual({
      title: 'Right',
      detail: 'Ford',
    });
  });

  it("keeps the rider's text after a change of the angle", () => {
    expect(editNote(junction, { text: 'Cairn', turnAngleDeg: -90 }).text).toBe('Cairn');
  });
});

describe('angle', () => {
  it('turns the CAP and replaces the tulip', () => {
    const target = createEditTarget(sampleRoute, {
      ...junction.note,
      turnAngleDeg: 90,
      capDeg: 350,
    });

    expect(editNote(target, { turnAngleDeg: 120 })).toMatchObject({ capDeg: 20, tulip: null });
  });

  it('replaces an imported tulip image', () => {
    const target = createEditTarget(importedRoadbook, importedRoadbook.notes[0]);

    expect(editNote(target, { turnAngleDeg: -45 }).imported?.tulipImage).toBeNull();
  });
});

describe('distance', () => {
  it('moves the position along the line', () => {
    expect(editNote(junction, { distance: '3.5' }).position).toEqual(
      getPositionAtDistance(measurePath(sampleRoute.geometry), 3500)
    );
  });

  it('is not rounded when the rider leaves it unchanged', () => {
    expect(editNote(junction, { text: 'Cairn' }).totalDistM).toBe(junction.note.totalDistM);
  });

  it('is read in miles, with a decimal comma', () => {
    expect(editNote(junction, { distance: '2,5' }, MILES).totalDistM).toBe(4023);
  });

  it('changes the number and the partial of the preview', () => {
    const row = buildPreviewRow(editNote(junction, { distance: '0.75' }), junction);

    expect(row).toMatchObject({ noteNumber: 2, note: { partialDistM: 750 } });
  });

  it.each(['', 'far', '-1', '1e1', '19.5'])('refuses "%s"', (distance) => {
    expect(listErrors(junction, { distance })).toEqual(['Enter a distance from 0.00 to 19.00 km.']);
  });
});

describe('new note', () => {
  it('counts from the reset of an imported roadbook', () => {
    const notes = [10_000, 12_000].map((totalDistM, index) => ({
      ...importedRoadbook.notes[index],
      totalDistM,
      imported: {
        printedTotalM: totalDistM - 10_000,
        tulipImage: null,
        descriptionImage: null,
        elements: [],
      },
    }));

    const note = editNote(createInsertionTarget({ ...importedRoadbook, notes }, 0), {
      distance: '0.5',
    });

    expect(note).toMatchObject({ totalDistM: 10_500, imported: { printedTotalM: 500 } });
  });

  it('takes a typed CAP on a roadbook-only route', () => {
    expect(editNote(createInsertionTarget(sampleRoadbookOnlyRoute, 0), { cap: '074' }).capDeg).toBe(
      74
    );
  });

  it('refuses a CAP of 360', () => {
    expect(listErrors(createInsertionTarget(sampleRoadbookOnlyRoute, 0), { cap: '360' })).toEqual([
      'Enter a heading from 0 to 359.',
    ]);
  });
});
