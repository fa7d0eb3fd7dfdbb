// A worker thread does not inherit the TypeScript loader, so its entry point is JavaScript.
import { register } from 'tsx/esm/api';

register();
const { paintScene } = await import('./scenePainter.ts');

export default paintScene;
