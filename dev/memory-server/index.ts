export { MemoryServerError } from './memoryRequest';
export { createMemoryServer, type MemoryServer } from './memoryServer';
