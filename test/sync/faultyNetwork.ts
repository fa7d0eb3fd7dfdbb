import { AxiosError, type AxiosAdapter } from 'axios';
import type { Connection } from '@/shared/api';

export type RequestOutcome = 'delivered' | 'requestLost' | 'responseLost';

/** One phone's connection to a server. */
export class FaultyNetwork {
  /** The outcomes of the next requests. Later requests are delivered. */
  outcomes: RequestOutcome[] = [];
  /** The method and URL of each request. */
  requestLines: string[] = [];
  readonly connection: Connection;

  constructor(serverAdapter: AxiosAdapter) {
    const adapter: AxiosAdapter = async (config) => {
      this.requestLines.push(`${config.method?.toUpperCase()} ${config.url}`);
      const outcome = this.outcomes.shift() ?? 'delivered';
      if (outcome === 'delivered') return serverAdapter(config);
      if (outcome === 'responseLost') await Promise.allSettled([serverAdapter(config)]);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    };
    this.connection = { baseUrl: 'https://dustbook.test', token: 'test-token', adapter };
  }
}
