import { parseConfig } from './common/config';
import { createContext } from './common/context';
import { startHttpServer } from './common/http/app';
import { registerShutdown } from './common/shutdown';
import { serverModules } from './modules';

const context = createContext(parseConfig(process.env));
registerShutdown(context, [startHttpServer(context, serverModules)]);
