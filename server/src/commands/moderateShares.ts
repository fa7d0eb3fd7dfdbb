import { z } from 'zod';
import { parseConfig } from '../common/config';
import { createDatabase, type Database } from '../common/database/database';
import { createLogger } from '../common/logger';
import { idSchema } from '../common/schemas';
import {
  deleteReports,
  deleteShare,
  listReportedShares,
} from '../modules/shares/moderationRepository';

const USAGE = `Usage: npm run moderate-shares -- COMMAND
  list              Print the reported shares with their reports, as JSON
  remove SHARE_ID   End the share
  dismiss SHARE_ID  Delete the reports and keep the share`;

const argumentsSchema = z.union([
  z.tuple([z.literal('list')]),
  z.tuple([z.enum(['remove', 'dismiss']), idSchema]),
]);

async function runCommand(
  database: Database,
  [command, shareId]: z.infer<typeof argumentsSchema>
): Promise<void> {
  if (command === 'list') {
    console.log(JSON.stringify(await listReportedShares(database), null, 2));
  } else if (command === 'dismiss') {
    console.log(JSON.stringify({ dismissedReportCount: await deleteReports(database, shareId) }));
  } else if (await deleteShare(database, shareId)) {
    console.log(JSON.stringify({ removedShareId: shareId }));
  } else {
    console.error(`Share ${shareId} does not exist`);
    process.exitCode = 1;
  }
}

const commandArguments = argumentsSchema.safeParse(process.argv.slice(2)).data;
if (!commandArguments) {
  console.error(USAGE);
  process.exit(2);
}
const config = parseConfig(process.env);
const database = createDatabase(config, createLogger(config.LOG_LEVEL));
await runCommand(database, commandArguments);
await database.end();
