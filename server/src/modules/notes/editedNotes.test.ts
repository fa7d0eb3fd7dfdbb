import { measurePath } from '@dustbook/core/geometry';
import { moveNote, turnNote, type RoadbookNote } from '@dustbook/core/roadbook';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCornerPoints,
  buildInsertedNote,
  sendNote,
  sendNoteDeletion,
} from '../../../test/noteFactory';
import { convertRoute, createReadyRoute, fetchRoute } from '../../../test/routeFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { createTrack } from '../../../test/trackFactory';
import type { Route } from '../routes/schemas';

type Line = ReturnType<typeof buildCornerPoints>;

const RIGHT_TURN = buildCornerPoints();
const EXTENDED = buildCornerPoints({ approachM: 1500 });
const REVERSED = buildCornerPoints().reverse();
const LEFT_TURN = buildCornerPoints({ exitBearingDeg: 0 });
const STRAIGHT = buildCornerPoints({ exitBearingDeg: 90 });

const server = setUpTestServer();
let rider: TestUser;
let route: Route;
let corner: RoadbookNote;

beforeEach(async () => {
  rider = await server.createUser({ isPremium: true });
  route = await createReadyRoute(server, rider, { points: RIGHT_TURN });
  corner = route.notes[1];
});

async function convertToLine(points: Line) {
  const trackId = await createTrack(rider, { points });
  await rider.api.put(`/routes/${route.id}`).send({ name: route.name, trackId }).expect(204);
  const convertedRoute = await convertRoute(server, rider, route.id);
  expect(convertedRoute.hasConversionFailed).toBe(false);
  return convertedRoute;
}

const saveNote = (note: RoadbookNote, changes?: Partial<RoadbookNote>) =>
  sendNote(rider, route, note, changes).expect(204);
const deleteNote = (note: RoadbookNote) => sendNoteDeletion(rider, route, note).expect(204);
const listTexts = ({ notes }: Route) => notes.map(({ text }) => text);

describe.each(['before', 'after'])('an edit that arrives %s a conversion', (arrival) => {
  async function convertWithEdit(points: Line, sendEdit: () => Promise<unknown>) {
    if (arrival === 'before') await sendEdit();
    await convertToLine(points);
    if (arrival === 'after') await sendEdit();
    return fetchRoute(rider, route.id);
  }

  it('follows its turn to the new distance', async () => {
    const changes = { text: 'Right at the cairn', icons: ['rocks'], dangerLevel: 2 };

    const { notes } = await convertWithEdit(EXTENDED, () => saveNote(corner, changes));

    expect(notes).toMatchObject([
      { text: 'Start' },
      { ...changes, id: corner.id, edited: true, totalDistM: expect.closeTo(1500, -1.5) },
      { text: 'Finish' },
    ]);
  });

  it('keeps a corrected distance relative to its turn', async () => {
    const movedNote = moveNote(corner, -200, measurePath(route.geometry));

    const { notes } = await convertWithEdit(EXTENDED, () => saveNote(movedNote));

    expect(notes).toMatchObject([
      {},
      { text: 'Right', totalDistM: expect.closeTo(1300, -1.5) },
      {},
    ]);
  });

  it('keeps a corrected angle', async () => {
    const { notes } = await convertWithEdit(EXTENDED, () =>
      saveNote(turnNote(corner, 135), { text: 'Sharp right' })
    );

    expect(notes[1]).toMatchObject({
      turnAngleDeg: 135,
      capDeg: 225,
      tulip: null,
      text: 'Sharp right',
    });
  });

  it.each([
    ['reversed', REVERSED, 270],
    ['rerouted', LEFT_TURN, 0],
  ])('shows the turn of a %s line before its remark', async (_, points, capDeg) => {
    const generated = (await createReadyRoute(server, rider, { points })).notes[1];

    const { notes } = await convertWithEdit(points, () =>
      saveNote(corner, { text: 'Right · Deep ruts', dangerLevel: 2 })
    );

    expect(notes[1]).toMatchObject({
      text: 'Left · Deep ruts',
      dangerLevel: 2,
      turnAngleDeg: -90,
      capDeg,
      tulip: generated.tulip,
    });
  });

  it('is reported when its text names a turn that the line no longer has', async () => {
    const converted = await convertWithEdit(REVERSED, () =>
      saveNote(corner, { text: 'Right at the cairn' })
    );

    expect(listTexts(converted)).toEqual(['Start', 'Left', 'Finish']);
    expect(converted.detachedItems).toEqual([{ kind: 'note', label: 'Right at the cairn' }]);
  });

  it('gets a row of its own when its text leaves no room for the new turn', async () => {
    const text = 'x'.repeat(120);

    const converted = await convertWithEdit(LEFT_TURN, () => saveNote(corner, { text }));

    expect(listTexts(converted)).toEqual(expect.arrayContaining(['Left', text]));
  });

  it('points straight on where its turn has gone', async () => {
    const { notes } = await convertWithEdit(STRAIGHT, () =>
      saveNote(corner, { text: 'Deep ruts' })
    );

    expect(notes[1]).toMatchObject({ text: 'Deep ruts', turnAngleDeg: 0, capDeg: 90, tulip: null });
  });

  it('does not show the start symbol at the finish of a reversed line', async () => {
    const { notes } = await convertWithEdit(REVERSED, () =>
      saveNote(route.notes[0], { icons: ['start', 'fuel'] })
    );

    expect(notes[2]).toMatchObject({ text: 'Finish', icons: ['finish', 'fuel'] });
  });

  it('inserts a note beside a generated turn without replacing it', async () => {
    const converted = await convertWithEdit(EXTENDED, () =>
      saveNote(buildInsertedNote(route, 980, 'Well'))
    );

    expect(listTexts(converted)).toEqual(['Start', 'Well', 'Right', 'Finish']);
  });

  it('gives an inserted note the CAP of a reversed line', async () => {
    const { notes } = await convertWithEdit(REVERSED, () =>
      saveNote(buildInsertedNote(route, 400, 'Well'))
    );

    expect(notes[2]).toMatchObject({
      text: 'Well',
      capDeg: 270,
      totalDistM: expect.closeTo(1600, -1.5),
    });
  });

  it('deletes the generated note', async () => {
    const converted = await convertWithEdit(EXTENDED, () => deleteNote(corner));

    expect(listTexts(converted)).toEqual(['Start', 'Finish']);
  });

  it('does not delete a different turn at the same position', async () => {
    const converted = await convertWithEdit(LEFT_TURN, () => deleteNote(corner));

    expect(listTexts(converted)).toEqual(['Start', 'Left', 'Finish']);
  });

  it('is reported when it is off the route', async () => {
    const converted = await convertWithEdit(LEFT_TURN, () =>
      saveNote(buildInsertedNote(route, 1500, 'Well'))
    );

    expect(converted.detachedItems).toEqual([{ kind: 'note', label: 'Well' }]);
  });
});

describe('a note that is off the route', () => {
  let well: RoadbookNote;

  beforeEach(async () => {
    well = buildInsertedNote(route, 1500, 'Well');
    await saveNote(well);
    await convertToLine(LEFT_TURN);
  });

  it('is reported again by the next conversion', async () => {
    expect((await convertToLine(LEFT_TURN)).detachedItems).toEqual([
      { kind: 'note', label: 'Well' },
    ]);
  });

  it('returns when the line passes it again', async () => {
    expect(await convertToLine(RIGHT_TURN)).toMatchObject({
      notes: [{}, {}, { text: 'Well' }, {}],
      detachedItems: [],
    });
  });

  it('is no longer reported after its deletion', async () => {
    await deleteNote(well);

    expect((await fetchRoute(rider, route.id)).detachedItems).toEqual([]);
  });
});

describe('a deleted note', () => {
  beforeEach(async () => {
    await deleteNote(corner);
  });

  it('stays deleted in a restored version and its next conversion', async () => {
    await convertToLine(LEFT_TURN);
    await rider.api.post(`/routes/${route.id}/restore`).expect(204);

    expect(listTexts(await convertToLine(RIGHT_TURN))).toEqual(['Start', 'Finish']);
  });

  it('survives a conversion after an undo', async () => {
    await saveNote(corner, { edited: false });

    expect(listTexts(await convertToLine(EXTENDED))).toEqual(['Start', 'Right', 'Finish']);
  });

  it('returns by an undo that arrives after a conversion', async () => {
    await convertToLine(EXTENDED);

    await saveNote(corner, { edited: false });

    expect((await fetchRoute(rider, route.id)).notes).toMatchObject([
      {},
      { text: 'Right', edited: false, totalDistM: expect.closeTo(1500, -1.5) },
      {},
    ]);
  });
});

it('restores the generated note by an undo of an edit that arrives after a conversion', async () => {
  await saveNote(turnNote(corner, -45), { text: 'Deep ruts' });
  await convertToLine(EXTENDED);

  await saveNote(corner, { edited: false });

  const { text, turnAngleDeg, capDeg, tulip } = corner;
  expect((await fetchRoute(rider, route.id)).notes).toMatchObject([
    {},
    { text, turnAngleDeg, capDeg, tulip, edited: false },
    {},
  ]);
});
