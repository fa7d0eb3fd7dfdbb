import axios from 'axios';
import { syncContractCases, type SendRequest } from '../../server/test/syncContract';
import { createMemoryServer } from './memoryServer';

it.each(syncContractCases)('$title', async ({ runRequests, expected }) => {
  const { adapter } = createMemoryServer();
  const sendRequest: SendRequest = async (method, url, data) => {
    const response = await axios
      .request({ adapter, method, url, data })
      .catch((error) => error.response ?? Promise.reject(error));
    return { status: response.status, body: response.data };
  };

  expect(await runRequests(sendRequest)).toMatchObject(expected);
});
