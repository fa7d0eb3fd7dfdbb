import { randomUUID } from 'node:crypto';
import { MAX_FILE_WAYPOINT_COUNT } from '@dustbook/core/limits';
import { renumberNotes } from '@dustbook/core/roadbook';
import { describe, expect, it } from 'vitest';
import { rejectNewRouteVersions } from '../../../dev/conversionFaults/repository';
import { buildImportedNote } from '../../../test/importedRouteFactory';
import {
  convertRoute,
  createDraftRoute,
  createReadyRoute,
  fetchRoute,
} from '../../../test/routeFactory';
import { setUpTestServer } from '../../../test/testServer';
import { buildTrackPoints, createTrack } from '../../../test/trackFactory';

const server = setUpTestServer();

describe('GET /routes/:id', () => {
  it('omits the line when knownVersion is the current version', async () => {
    const rider = await server.createUser();
    const { id, notes } = await createReadyRoute(server, rider);

    const { body } = await rider.api.get(`/routes/${id}`).query({ knownVersion: 1 });

    expect(body).toMatchObject({ geometry: [], notes });
  });

  it('returns the line when knownVersion is an earlier version', async () => {
    const rider = await server.createUser();
    const { id } = await createReadyRoute(server, rider);
    const { geometry } = await convertRoute(server, rider, id);

    const { body } = await rider.api.get(`/routes/${id}`).query({ knownVersion: 1 });

    expect(body.geometry).toEqual(geometry);
  });
});

describe('PUT /routes/:id', () => {
  it("creates a draft with the track's line", async () => {
    const route = await createDraftRoute(await server.createUser());

    expect(route).toMatchObject({
      status: 'draft',
      version: 0,
      notes: [],
      distanceM: expect.closeTo(1000),
    });
  });

  it('creates a ready roadbook-only route without a track', async () => {
    const rider = await server.createUser();
    const id = randomUUID();

    await rider.api.put(`/routes/${id}`).send({ name: 'Paper stage', trackId: null });

    expect(await fetchRoute(rider, id)).toMatchObject({
      status: 'ready',
      roadbookOnly: true,
      geometry: [],
    });
  });

  it("refuses another user's track", async () => {
    const trackId = await createTrack(await server.createUser());
    const rider = await server.createUser();

    const response = await rider.api.put(`/routes/${randomUUID()}`).send({ name: 'Copy', trackId });

    expect(response.status).toBe(404);
  });

  it('creates a route from a track that another phone has deleted', async () => {
    const rider = await server.createUser();
    const trackId = await createTrack(rider);
    await rider.api.delete(`/tracks/${trackId}`).expect(204);
    const id = randomUUID();

    await rider.api.put(`/routes/${id}`).send({ name: 'Made offline', trackId });

    expect((await fetchRoute(rider, id)).distanceM).toBeCloseTo(1000);
  });

  it('refuses a roadbook with more notes than a file can have', async () => {
    const rider = await server.createUser();
    const notes = renumberNotes(
      Array.from({ length: MAX_FILE_WAYPOINT_COUNT + 1 }, () => buildImportedNote({}))
    );

    const { body } = await rider.api
      .put(`/routes/${randomUUID()}`)
      .send({ name: 'Stage', trackId: null, roadbook: { notes, waypoints: [], speedZones: [] } });

    expect(body.error.message).toContain(`<=${MAX_FILE_WAYPOINT_COUNT}`);
  });

  it('keeps the line of a ready route when its track changes', async () => {
    const rider = await server.createUser();
    const route = await createReadyRoute(server, rider);
    const trackId = await createTrack(rider, { points: buildTrackPoints({ bearingDeg: 0 }) });

    await rider.api.put(`/routes/${route.id}`).send({ name: route.name, trackId });

    expect(await fetchRoute(rider, route.id)).toMatchObject({ trackId, geometry: route.geometry });
  });
});

describe('POST /routes/:id/convert', () => {
  it('keeps the old version as previousVersion', async () => {
    const rider = await server.createUser();
    const first = await createReadyRoute(server, rider);

    const second = await convertRoute(server, rider, first.id);

    expect(second).toMatchObject({
      status: 'ready',
      version: 2,
      previousVersion: { version: 1, notes: first.notes },
    });
  });

  it('keeps the notes readable while a conversion waits', async () => {
    const rider = await server.createUser();
    const route = await createReadyRoute(server, rider);

    await rider.api.post(`/routes/${route.id}/convert`);

    expect(await fetchRoute(rider, route.id)).toMatchObject({
      status: 'converting',
      notes: route.notes,
    });
  });

  it('sets failed and keeps the geometry when the first conversion fails', async () => {
    const rider = await server.createUser();
    const draft = await createDraftRoute(rider);
    await rejectNewRouteVersions(server.getContext().database, draft.id);

    const route = await convertRoute(server, rider, draft.id);

    expect(route).toMatchObject({ status: 'failed', geometry: draft.geometry });
  });

  it('returns to the old version when a later conversion fails', async () => {
    const rider = await server.createUser();
    const ready = await createReadyRoute(server, rider);
    await rejectNewRouteVersions(server.getContext().database, ready.id);

    const route = await convertRoute(server, rider, ready.id);

    expect(route).toMatchObject({
      status: 'ready',
      hasConversionFailed: true,
      version: 1,
      notes: ready.notes,
    });
  });

  it('converts a route whose track was deleted', async () => {
    const rider = await server.createUser();
    const draft = await createDraftRoute(rider);
    await rider.api.delete(`/tracks/${draft.trackId}`);

    const route = await convertRoute(server, rider, draft.id);

    expect(route.status).toBe('ready');
  });

  it('adds one version for two requests that wait together', async () => {
    const rider = await server.createUser();
    const draft = await createDraftRoute(rider);
    await rider.api.post(`/routes/${draft.id}/convert`);

    const route = await convertRoute(server, rider, draft.id);

    expect(route.version).toBe(1);
  });
});

describe('POST /routes/:id/restore', () => {
  it('makes a copy of the previous version current', async () => {
    const rider = await server.createUser();
    const first = await createReadyRoute(server, rider);
    await convertRoute(server, rider, first.id);

    await rider.api.post(`/routes/${first.id}/restore`).expect(204);

    expect(await fetchRoute(rider, first.id)).toMatchObject({ version: 3, notes: first.notes });
  });

  it('refuses a route with one version', async () => {
    const rider = await server.createUser();
    const route = await createReadyRoute(server, rider);

    const { body } = await rider.api.post(`/routes/${route.id}/restore`).expect(409);

    expect(body.error.code).toBe('no_previous_version');
  });
});
