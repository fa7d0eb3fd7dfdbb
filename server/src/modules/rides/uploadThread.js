// A worker thread does not inherit the TypeScript loader, so its entry point is JavaScript.
import { register } from 'tsx/esm/api';

register();
const { parseRideUpload } = await import('./rideUpload.ts');

export default parseRideUpload;
