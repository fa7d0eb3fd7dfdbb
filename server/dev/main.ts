import { parseArgs } from 'node:util';
import { startHttpServer } from '../src/common/http/app';
import { startWorker } from '../src/common/jobs/worker';
import { registerShutdown } from '../src/common/shutdown';
import { serverModules } from '../src/modules';
import { browserAccessModule } from './browserAccess';
import { conversionFaultsModule } from './conversionFaults/router';
import { dropDatabase } from './databaseAdministration';
import { findDatabaseServerProblem, prepareDatabase } from './databasePreparation';
import { appOrigin, createDevelopmentContext } from './developmentContext';
import { fakeStoreModule } from './fakeStore/router';
import { previewTilesModule } from './previewTiles/router';
import { seedDatabase } from './seed/seedDatabase';
import { testLoginsModule } from './testLogins/router';

const { values: options } = parseArgs({
  options: { 'temporary-database': { type: 'boolean', default: false } },
});

const databaseProblem = await findDatabaseServerProblem();
if (databaseProblem) {
  console.error(databaseProblem);
  process.exit(1);
}

const databaseUrl = await prepareDatabase(options['temporary-database']);
if (options['temporary-database']) process.once('beforeExit', () => dropDatabase(databaseUrl));

const context = createDevelopmentContext(databaseUrl);
await seedDatabase(context);

const modules = [
  browserAccessModule,
  testLoginsModule,
  conversionFaultsModule,
  previewTilesModule,
  fakeStoreModule,
  ...serverModules,
];
registerShutdown(context, [startWorker(context, modules), startHttpServer(context, modules)]);
console.log(`The API listens on ${context.config.HOST}:${context.config.PORT}. Open ${appOrigin}`);
