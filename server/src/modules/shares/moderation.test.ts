import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPlaceShare, fetchShare, joinShare } from '../../../test/shareFactory';
import { setUpTestServer, type TestUser } from '../../../test/testServer';

const server = setUpTestServer();
let owner: TestUser;
let rider: TestUser;
let shareId: string;

beforeEach(async () => {
  owner = await server.createUser({ displayName: 'Owner' });
  rider = await server.createUser();
  shareId = (await createPlaceShare(owner)).id;
});

describe('reports', () => {
  async function runModerationCommand(...commandArguments: string[]) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/commands/moderateShares.ts', ...commandArguments],
      { env: { ...process.env, DATABASE_URL: server.getContext().config.DATABASE_URL } }
    );
    return JSON.parse(stdout);
  }

  it("lists a rider's latest report for the operator", async () => {
    const report = { reason: 'no_access', comment: 'Private land' };
    await rider.api.post(`/shares/${shareId}/reports`).send({ reason: 'spam' }).expect(204);
    await rider.api.post(`/shares/${shareId}/reports`).send(report).expect(204);

    const reportedShares = await runModerationCommand('list');

    expect(reportedShares).toMatchObject([{ id: shareId, ownerName: 'Owner', reports: [report] }]);
  });

  it('lets the operator remove a share', async () => {
    await runModerationCommand('remove', shareId);

    await rider.api.get(`/shares/${shareId}`).expect(404);
  });

  it('lets the operator dismiss the reports of a share', async () => {
    await rider.api.post(`/shares/${shareId}/reports`).send({ reason: 'spam' }).expect(204);

    expect(await runModerationCommand('dismiss', shareId)).toEqual({ dismissedReportCount: 1 });
  });

  it('responds 404 to a report of a private share', async () => {
    const share = await createPlaceShare(owner, {}, { visibility: 'private' });

    await rider.api.post(`/shares/${share.id}/reports`).send({ reason: 'spam' }).expect(404);
  });
});

describe('blocking', () => {
  const blockOwner = () => rider.api.put(`/blocked-users/${owner.id}`).expect(204);

  it("hides the blocked user's shares", async () => {
    await blockOwner();

    await rider.api.get(`/shares/${shareId}`).expect(404);
  });

  it('lists a user who was blocked twice once', async () => {
    await blockOwner();
    await blockOwner();

    const response = await rider.api.get('/blocked-users').expect(200);

    expect(response.body.items).toEqual([{ id: owner.id, displayName: 'Owner' }]);
  });

  it("frees the slot at the blocked user's place", async () => {
    await joinShare(rider, shareId);

    await blockOwner();

    expect((await fetchShare(owner, shareId)).ridersCount).toBe(0);
  });

  it('shows the shares again after unblocking', async () => {
    await blockOwner();

    await rider.api.delete(`/blocked-users/${owner.id}`).expect(204);

    await rider.api.get(`/shares/${shareId}`).expect(200);
  });

  it('refuses the own account', async () => {
    await rider.api.put(`/blocked-users/${rider.id.toUpperCase()}`).expect(409);
  });

  it('responds 404 for an unknown user', async () => {
    await rider.api.put(`/blocked-users/${randomUUID()}`).expect(404);
  });
});
