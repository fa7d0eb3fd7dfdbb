import { TextDecoder } from 'node:util';

// Where Buffer exists, @exodus/bytes expects Node's TextDecoder, and jest-expo has replaced that
// with one that reads only UTF-8. A phone has no Buffer, so the library uses its own decoder there.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
