// A worker thread does not inherit the TypeScript loader, so this file is JavaScript.
import { register } from 'tsx/esm/api';

register();
