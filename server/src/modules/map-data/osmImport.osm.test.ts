import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { importOsmFiles, splitDatabaseUrl } from './osmImport';

type Tags = Record<string, string>;
interface Extract {
  /** By node id. */
  nodes: Record<number, [lon: number, lat: number, tags?: Tags]>;
  ways: Record<number, [nodeIds: number[], tags: Tags]>;
  /** Each country is a list of way ids: the outer ring, then the inner rings. */
  countries?: number[][];
}

const TRACK = { highway: 'track' };
const ONE_TRACK: Extract = { nodes: { 1: [5, 25], 2: [5.01, 25] }, ways: { 1: [[1, 2], TRACK] } };
const DISTANT_TRACK: Extract = {
  nodes: { 3: [9, 25], 4: [9.01, 25] },
  ways: { 2: [[3, 4], TRACK] },
};

const server = setUpTestServer();
const directory = await mkdtemp(path.join(tmpdir(), 'dustbook-osm-'));
afterAll(() => rm(directory, { recursive: true }));

function formatTags(tags: Tags = {}) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

async function writeOsmFile(content: string) {
  const filePath = path.join(directory, `${randomUUID()}.osm`);
  await writeFile(filePath, content);
  return filePath;
}

function writeExtract({ nodes, ways, countries = [] }: Extract) {
  const countryTags = formatTags({
    type: 'boundary',
    boundary: 'administrative',
    admin_level: '2',
  });
  const elements = [
    ...Object.entries(nodes).map(
      ([id, [lon, lat, tags]]) =>
        `<node id="${id}" lon="${lon}" lat="${lat}">${formatTags(tags)}</node>`
    ),
    ...Object.entries(ways).map(([id, [nodeIds, tags]]) => {
      const references = nodeIds.map((nodeId) => `<nd ref="${nodeId}"/>`).join('');
      return `<way id="${id}">${references}${formatTags(tags)}</way>`;
    }),
    ...countries.map((wayIds, index) => {
      const members = wayIds.map((wayId) => `<member type="way" ref="${wayId}" role=""/>`).join('');
      return `<relation id="${index + 1}">${members}${countryTags}</relation>`;
    }),
  ];
  return writeOsmFile(`<osm version="0.6">${elements.join('\n')}</osm>`);
}

async function importExtracts(...extracts: Extract[]) {
  return importOsmFiles(server.getContext(), await Promise.all(extracts.map(writeExtract)));
}

async function selectRows(sql: string, values: unknown[] = []) {
  return (await server.getContext().database.query(sql, values)).rows;
}

async function isCovered(lon: number, lat: number) {
  const sql = 'SELECT 1 FROM osm.coverage WHERE ST_Intersects(geom, ST_Point($1, $2, 4326))';
  return (await selectRows(sql, [lon, lat])).length > 0;
}

describe('tags', () => {
  const cases: [Tags, object[]][] = [
    [{ highway: 'primary' }, [{ surface: 'paved', oneway: 0, motor_access: 'allowed' }]],
    [{ highway: 'primary', surface: 'gravel' }, [{ surface: 'track' }]],
    [{ highway: 'track', surface: 'asphalt' }, [{ surface: 'paved' }]],
    [{ highway: 'track', access: 'private' }, [{ motor_access: 'private' }]],
    [{ highway: 'track', ford: 'yes' }, [{ is_ford: true }]],
    [{ highway: 'path' }, [{ surface: 'trail', motor_access: 'no_motor_vehicles' }]],
    [{ highway: 'path', motorcycle: 'yes' }, [{ motor_access: 'allowed' }]],
    [{ highway: 'tertiary', junction: 'roundabout' }, [{ is_roundabout: true, oneway: 1 }]],
    [{ highway: 'residential', oneway: '-1' }, [{ oneway: -1 }]],
    [{ highway: 'pedestrian' }, [{ surface: 'paved', motor_access: 'no_motor_vehicles' }]],
    [{ highway: 'footway', footway: 'sidewalk' }, [{ surface: 'paved' }]],
    [{ highway: 'footway', sac_scale: 'hiking' }, [{ surface: 'trail' }]],
    [{ highway: 'pedestrian', area: 'yes' }, []],
    [{ highway: 'proposed' }, []],
  ];

  beforeAll(async () => {
    await importExtracts({
      nodes: {
        1: [5, 25, { barrier: 'gate' }],
        2: [5.01, 25, { place: 'village', name: 'زاكورة', 'name:fr': 'Zagora' }],
      },
      ways: Object.fromEntries(cases.map(([tags], index) => [index + 1, [[1, 2], tags]])),
    });
  });

  it.each(cases.map(([tags, expected], index) => ({ tags, expected, wayId: index + 1 })))(
    'imports $tags as $expected',
    async ({ expected, wayId }) => {
      expect(await selectRows('SELECT * FROM osm.ways WHERE way_id = $1', [wayId])).toMatchObject(
        expected
      );
    }
  );

  it('imports landmarks', async () => {
    expect(await selectRows('SELECT kind FROM osm.landmarks ORDER BY kind')).toEqual([
      { kind: 'gate' },
      { kind: 'village' },
    ]);
  });

  it('labels a place with a name that the font can show', async () => {
    expect(await selectRows('SELECT text FROM osm.labels')).toEqual([{ text: 'Zagora' }]);
  });
});

it.each<[Tags, string[]]>([
  [{ highway: 'pedestrian' }, ['footway']],
  [{ highway: 'footway', surface: 'ground' }, ['trail']],
  [{ highway: 'footway', footway: 'sidewalk' }, []],
])('draws a way with the tags %o as the lines %o', async (tags, expectedKinds) => {
  await importExtracts({ nodes: ONE_TRACK.nodes, ways: { 1: [[1, 2], tags] } });

  const features = await selectRows('SELECT kind FROM osm.features');
  expect(features.map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('keeps a way connected when the extract lacks one of its nodes', async () => {
  await importExtracts({
    nodes: { 2: [5, 25], 3: [5.01, 25], 4: [5.02, 25] },
    ways: { 1: [[1, 2, 3], TRACK], 2: [[3, 4], TRACK] },
  });

  expect(await selectRows('SELECT node_ids::int[] FROM osm.ways WHERE way_id = 1')).toEqual([
    { node_ids: [-1, 3] },
  ]);
});

describe('coverage of an L-shaped country with an enclave', () => {
  beforeAll(async () => {
    await importExtracts({
      nodes: {
        ...{ 1: [0, 20], 2: [6, 20], 3: [6, 23], 4: [3, 23], 5: [3, 26], 6: [0, 26] },
        ...{ 7: [4.5, 21], 8: [5.5, 21], 9: [5, 22] },
        ...{ 10: [1.5, 21.5], 11: [2, 22] },
      },
      ways: { 1: [[1, 2, 3, 4, 5, 6, 1], {}], 2: [[7, 8, 9, 7], {}], 3: [[10, 11], TRACK] },
      countries: [[1, 2], [2]],
    });
  });

  it('includes desert far from any way', async () => {
    expect(await isCovered(0.5, 25.5)).toBe(true);
  });

  it('excludes the rest of the bounding box', async () => {
    expect(await isCovered(3.1, 23.1)).toBe(false);
  });

  it('excludes the enclave', async () => {
    expect(await isCovered(5, 21.4)).toBe(false);
  });
});

describe('coverage without a border', () => {
  it('includes desert that ways enclose', async () => {
    await importExtracts({
      nodes: { 1: [0, 20], 2: [3, 20], 3: [3, 23], 4: [0, 23] },
      ways: { 1: [[1, 2, 3, 4, 1], TRACK] },
    });

    expect(await isCovered(1.5, 21.5)).toBe(true);
  });

  it('excludes the land between two extracts', async () => {
    await importExtracts(ONE_TRACK, DISTANT_TRACK);

    expect([await isCovered(5, 25), await isCovered(7, 25), await isCovered(9, 25)]).toEqual([
      true,
      false,
      true,
    ]);
  });
});

describe('replacement', () => {
  it('removes the previous data', async () => {
    await importExtracts(ONE_TRACK);

    await importExtracts(DISTANT_TRACK);

    expect(await selectRows('SELECT way_id FROM osm.ways')).toEqual([{ way_id: 2 }]);
  });

  it('leaves no working schema after a failure', async () => {
    await expect(importExtracts({ nodes: {}, ways: {} })).rejects.toThrow('no road');

    const schemas = await selectRows("SELECT nspname FROM pg_namespace WHERE nspname LIKE 'osm%'");
    expect(schemas).toEqual([{ nspname: 'osm' }]);
  });

  it('imports a way once when two files contain it', async () => {
    expect(await importExtracts(ONE_TRACK, ONE_TRACK)).toMatchObject({ wayCount: 1 });
  });

  it.each([
    ['<osm version="0.6"><node', 'osm2pgsql failed'],
    ['<osm version="0.6"/>', 'no road'],
  ])('keeps the previous data after the input %s', async (content, message) => {
    await importExtracts(ONE_TRACK);

    const result = importOsmFiles(server.getContext(), [await writeOsmFile(content)]);

    await expect(result).rejects.toThrow(message);
    expect(await selectRows('SELECT way_id FROM osm.ways')).toEqual([{ way_id: 1 }]);
  });
});

it("prints only JSON for a path relative to the caller's directory", async () => {
  const fileName = path.basename(await writeExtract(ONE_TRACK));
  const serverDirectory = path.join(import.meta.dirname, '../../..');

  const { stdout } = await promisify(execFile)(
    'npm',
    ['--prefix', serverDirectory, 'run', '-s', 'import-osm', '--', fileName],
    {
      cwd: directory,
      env: { ...process.env, DATABASE_URL: server.getContext().config.DATABASE_URL },
    }
  );

  expect(JSON.parse(stdout)).toMatchObject({ wayCount: 1 });
});

it.each([
  'postgres://rider:p%40ss@localhost/maps',
  'postgres://rider@localhost/maps?password=p%40ss',
])('separates the password of %s', (databaseUrl) => {
  expect(splitDatabaseUrl(databaseUrl)).toEqual({
    address: 'postgres://rider@localhost/maps',
    password: 'p@ss',
  });
});
