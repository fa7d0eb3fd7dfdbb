import { randomUUID } from 'node:crypto';
import { MAX_FILE_SIZE_BYTES } from '@dustbook/core/limits';
import { describe, expect, it } from 'vitest';
import { setUpTestServer, type TestUser } from '../../../test/testServer';
import { uploadFile } from './service';

const server = setUpTestServer();

function postFile(
  user: TestUser,
  { id = randomUUID(), name = 'stage.gpx', kind = 'gpx', content = Buffer.from('<gpx/>') } = {}
) {
  return user.api
    .post('/files')
    .query({ id, name, kind })
    .type('application/octet-stream')
    .send(content);
}

function getFile(user: TestUser, id: string) {
  return user.api.get(`/files/${id}`).responseType('blob');
}

describe('POST /files', () => {
  it('stores the bytes unchanged', async () => {
    const rider = await server.createUser();
    const content = Buffer.from([0xff, 0xfe, 0x00, 0x3c]);

    const { body } = await postFile(rider, { content }).expect(201);

    expect((await getFile(rider, body.id)).body).toEqual(content);
  });

  it('changes nothing when an id is uploaded again', async () => {
    const rider = await server.createUser();
    const { body: file } = await postFile(rider);

    await postFile(rider, { id: file.id, name: 'other.gpx' }).expect(201);

    expect((await rider.api.get('/files')).body.items).toEqual([file]);
  });

  it('refuses more than 20 MB and names the limit', async () => {
    const rider = await server.createUser();
    const content = Buffer.alloc(MAX_FILE_SIZE_BYTES + 1);

    const { body } = await postFile(rider, { content }).expect(413);

    expect(body.error.message).toContain(String(MAX_FILE_SIZE_BYTES));
  });

  it.each([
    ['an unknown kind', { kind: 'html' }],
    ['a NUL in the name', { name: 'a\0b' }],
    ['an empty body', { content: Buffer.alloc(0) }],
  ])('refuses %s', async (_title, overrides) => {
    const rider = await server.createUser();

    const { status } = await postFile(rider, overrides);

    expect(status).toBe(400);
  });
});

describe('storage quota', () => {
  function uploadTenBytes(user: TestUser, quotaBytes: number, id = randomUUID()) {
    const metadata = { id, name: 'stage.pdf', kind: 'pdf' } as const;
    const { database } = server.getContext();
    return uploadFile(database, user.id, metadata, Buffer.alloc(10), quotaBytes);
  }

  it('refuses the upload that would exceed it', async () => {
    const rider = await server.createUser();
    await uploadTenBytes(rider, 19);

    await expect(uploadTenBytes(rider, 19)).rejects.toMatchObject({
      code: 'storage_quota_exceeded',
    });
  });

  it('holds under concurrent uploads', async () => {
    const rider = await server.createUser();

    await Promise.allSettled(Array.from({ length: 8 }, () => uploadTenBytes(rider, 30)));

    expect((await rider.api.get('/files')).body.items).toHaveLength(3);
  });

  it('accepts a replay when it is used up', async () => {
    const rider = await server.createUser();
    const id = randomUUID();
    const file = await uploadTenBytes(rider, 10, id);

    await expect(uploadTenBytes(rider, 10, id)).resolves.toEqual(file);
  });
});

describe('GET /files/:id', () => {
  it('keeps a name with a line break, quotes, a slash and an emoji inside one header', async () => {
    const rider = await server.createUser();
    const { body } = await postFile(rider, { name: 'a/"b"\r\nX-Test: 1 🏁.gpx' });

    const { headers } = await getFile(rider, body.id).expect(200);

    expect(headers['content-disposition']).toContain(
      `filename*=UTF-8''${encodeURIComponent('a__b___X-Test_ 1 🏁.gpx')}`
    );
  });
});

describe('DELETE /files/:id', () => {
  it('removes the file', async () => {
    const rider = await server.createUser();
    const { body } = await postFile(rider);

    await rider.api.delete(`/files/${body.id}`).expect(204);

    expect((await getFile(rider, body.id)).status).toBe(404);
  });
});

describe("another user's file", () => {
  it('is not listed', async () => {
    await postFile(await server.createUser());
    const otherRider = await server.createUser();

    expect((await otherRider.api.get('/files')).body.items).toEqual([]);
  });
});
