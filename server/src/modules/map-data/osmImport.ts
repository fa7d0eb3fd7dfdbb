import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { access } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../../common/context';
import { runTransaction } from '../../common/database/database';
import {
  alignNodeIds,
  copyOsm2pgsqlOutput,
  dropOsm2pgsqlSchema,
  recreateOsm2pgsqlSchema,
} from './osm2pgsqlRepository';
import { tryLockMapData, type MapDataCounts } from './repository';
import { replaceMapData } from './service';

const STYLE_PATH = path.join(import.meta.dirname, 'osmImport.lua');

/** Separates the password, because other users of the host can read a process's arguments. */
export function splitDatabaseUrl(databaseUrl: string): { address: string; password: string } {
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  url.searchParams.delete('password');
  // URLSearchParams writes a space as "+", which libpq does not decode.
  url.search = url.search.replaceAll('+', '%20');
  return { address: url.href, password };
}

async function runOsm2pgsql(databaseUrl: string, filePaths: string[]): Promise<void> {
  const { address, password } = splitDatabaseUrl(databaseUrl);
  const options = [
    '--output=flex',
    `--style=${STYLE_PATH}`,
    '--log-level=error',
    '--log-progress=false',
  ];
  const child = spawn('osm2pgsql', [...options, `--database=${address}`, ...filePaths], {
    env: { ...process.env, PGPASSWORD: password || process.env.PGPASSWORD },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new Error(`osm2pgsql failed with exitCode=${child.exitCode}, signal=${child.signalCode}`);
  }
}

/** Replaces the map data with the content of the absolute `filePaths`. A failure changes nothing. */
export async function importOsmFiles(
  { config, database }: ServerContext,
  filePaths: string[]
): Promise<MapDataCounts> {
  for (const filePath of filePaths) await access(filePath);
  try {
    return await replaceMapData(database, async (transaction) => {
      await recreateOsm2pgsqlSchema(database);
      await runOsm2pgsql(config.DATABASE_URL, filePaths);
      await copyOsm2pgsqlOutput(transaction);
      await alignNodeIds(transaction);
    });
  } finally {
    await runTransaction(database, async (transaction) => {
      // While another import holds the lock, the schema is in use by it.
      if (await tryLockMapData(transaction)) await dropOsm2pgsqlSchema(transaction);
    });
  }
}
