import { parseConfig } from './common/config';
import { createContext } from './common/context';
import { startWorker } from './common/jobs/worker';
import { registerShutdown } from './common/shutdown';
import { serverModules } from './modules';

const context = createContext(parseConfig(process.env));
registerShutdown(context, [startWorker(context, serverModules)]);
