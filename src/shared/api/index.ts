export { ApiError, isRefusal, isServerFault } from './apiError';
export * from './generated/client';
export * from './generated/schemas';
export {
  TRANSFER_TIMEOUT_MS,
  fetchBytes,
  getDefaultConnection,
  sendRequest,
  updateDefaultConnection,
  type Connection,
  type RequestOptions,
} from './sendRequest';
