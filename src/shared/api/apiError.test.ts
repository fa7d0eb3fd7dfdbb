import { AxiosError } from 'axios';
import { convertToApiError } from './apiError';

it.each([
  [AxiosError.ECONNABORTED, 'timeout'],
  [AxiosError.ETIMEDOUT, 'timeout'],
  [AxiosError.ERR_NETWORK, 'offline'],
])('converts the axios code %s to %s', (axiosCode, expectedCode) => {
  expect(convertToApiError(new AxiosError('Request failed', axiosCode)).code).toBe(expectedCode);
});
