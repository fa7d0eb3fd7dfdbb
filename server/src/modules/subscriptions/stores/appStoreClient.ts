import { readFileSync } from 'node:fs';
import { AppStoreServerAPIClient, Environment } from '@apple/app-store-server-library';
import { Response as NodeFetchResponse } from 'node-fetch';
import type { AppStoreConfig } from '../../../common/config';
import { STORE_REQUEST_TIMEOUT_MS } from './storeVerifier';

/** Apple's library verifies no signature in its other environments, Xcode and LocalTesting. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

const API_ORIGINS: Record<SignedEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

/** Apple's client with a request timeout, which it lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  constructor(
    config: AppStoreConfig,
    private readonly environment: SignedEnvironment,
    private readonly sendRequest: typeof fetch
  ) {
    super(
      readFileSync(config.APP_STORE_PRIVATE_KEY_FILE, 'utf8'),
      config.APP_STORE_KEY_ID,
      config.APP_STORE_ISSUER_ID,
      config.APP_STORE_BUNDLE_ID,
      environment
    );
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | undefined,
    headers: Record<string, string>
  ): Promise<NodeFetchResponse> {
    const response = await this.sendRequest(`${API_ORIGINS[this.environment]}${path}?${query}`, {
      method,
      body,
      headers,
      signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
    });
    return new NodeFetchResponse(await response.text(), { status: response.status });
  }
}
