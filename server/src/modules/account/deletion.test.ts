import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createFakeVerifier } from '../../../dev/fakeStore/fakeVerifier';
import { ensureTestCredentials, TEST_PASSWORD } from '../../../dev/testCredentials';
import {
  countRowsByTable,
  findTablesContaining,
  listTableNames,
  listTablesCascadingFromUsers,
} from '../../../test/databaseCatalog';
import { createGroup, createGroupWithTrip, fetchGroup } from '../../../test/groupFactory';
import { getTripLinks, uploadRide } from '../../../test/rideFactory';
import { createReadyRoute } from '../../../test/routeFactory';
import {
  canSignIn,
  createSignInClient,
  PASSWORD,
  registerAccount,
  registerSignedInUser,
} from '../../../test/signInClient';
import { setUpTestServer, type TestUser } from '../../../test/testServer';

/** A new table belongs here only if none of its rows is about one rider. */
const TABLES_WITHOUT_RIDER_DATA = ['attempt_counters', 'migrations', 'tiles', 'worker_heartbeats'];

const server = setUpTestServer();
const getDatabase = () => server.getContext().database;

beforeEach(() => {
  server.getContext().storeVerifiers.app_store = createFakeVerifier(getDatabase());
});

async function createRiderWithData() {
  const rider = await registerSignedInUser(server);
  await createReadyRoute(server, rider);
  await createGroup(rider);
  await uploadRide(rider);
  await rider.api
    .put(`/places/${randomUUID()}`)
    .send({ name: 'Camp', lat: 30, lon: -5, note: '' })
    .expect(204);
  await rider.api
    .post('/files')
    .query({ id: randomUUID(), name: 'stage.gpx', kind: 'gpx' })
    .type('application/octet-stream')
    .send(Buffer.from('<gpx/>'))
    .expect(201);
  await rider.api
    .post('/subscription/verify')
    .send({ store: 'app_store', receipt: `fake-purchase:${randomUUID()}` })
    .expect(200);
  return rider;
}

async function deleteTestUser({ id, api }: TestUser) {
  await ensureTestCredentials(getDatabase(), id);
  await api.post('/me/deletion').send({ password: TEST_PASSWORD }).expect(204);
}

function submitDeletionForm(userName: string) {
  return createSignInClient(server)
    .submitForm('/account/delete', { userName, password: PASSWORD })
    .expect(200);
}

it('cascades from users to every table with rider data', async () => {
  const coveredNames = [
    ...(await listTablesCascadingFromUsers(getDatabase())),
    ...TABLES_WITHOUT_RIDER_DATA,
  ];

  expect(coveredNames.toSorted()).toEqual((await listTableNames(getDatabase())).toSorted());
});

it("removes the rider's rows from every table, and no other rider's", async () => {
  await createRiderWithData();
  const { attempt_counters, ...expectedRowCounts } = await countRowsByTable(getDatabase());
  const rider = await createRiderWithData();

  await rider.api.post('/me/deletion').send({ password: PASSWORD }).expect(204);

  expect(await countRowsByTable(getDatabase())).toMatchObject(expectedRowCounts);
});

it('leaves neither the id nor the user name after a deletion on the page', async () => {
  const { id, userName } = await createRiderWithData();

  await submitDeletionForm(userName);

  expect(await findTablesContaining(getDatabase(), id)).toEqual([]);
  expect(await findTablesContaining(getDatabase(), userName)).toEqual([]);
});

it("keeps an organiser's group without a reference to the organiser", async () => {
  const { organiser, member, group, trip } = await createGroupWithTrip(server);
  await uploadRide(organiser, getTripLinks(trip));

  await deleteTestUser(organiser);

  expect((await fetchGroup(member, group.id)).ownerId).toBe(member.id);
  expect(await findTablesContaining(getDatabase(), organiser.id)).toEqual([]);
});

it('deletes an account that has no profile', async () => {
  const { userName } = await registerAccount(server);

  await submitDeletionForm(userName);

  expect(await canSignIn(server, userName, PASSWORD)).toBe(false);
});

it('refuses to delete a user who has no credentials', async () => {
  const { api } = await server.createUser();

  const response = await api.post('/me/deletion').send({ password: TEST_PASSWORD });

  expect(response.status).toBe(409);
});
