import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseConfig } from '../common/config';
import { createContext } from '../common/context';
import { importOsmFiles } from '../modules/map-data/osmImport';

const { positionals } = parseArgs({ allowPositionals: true });
if (positionals.length === 0) {
  console.error('Usage: import-osm FILE...');
  process.exit(1);
}

// npm runs a script in the package directory, and sets INIT_CWD to the caller's directory.
const filePaths = positionals.map((file) => path.resolve(process.env.INIT_CWD ?? '.', file));
// The logger writes to standard output, which carries only the result.
const context = createContext(parseConfig({ ...process.env, LOG_LEVEL: 'silent' }));
try {
  console.log(JSON.stringify(await importOsmFiles(context, filePaths)));
} catch (error) {
  console.error(`Import failed: ${String(error)}`);
  process.exitCode = 1;
} finally {
  await context.database.end();
}
