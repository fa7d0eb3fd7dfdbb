import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type Router } from 'express';
import { afterAll, beforeAll } from 'vitest';
import { parseConfig } from '../../src/common/config';
import type { ServerContext } from '../../src/common/context';
import { createStoreVerifiers } from '../../src/modules/subscriptions/stores/configuredVerifiers';

const DAY_MS = 24 * 60 * 60 * 1000;
const TEST_START_MS = Date.now();

export const getTimeAfterDays = (dayCount: number) => new Date(TEST_START_MS + dayCount * DAY_MS);

/** Serves `router` on the loopback interface. Its paths start with the store's real host name. */
export function setUpStoreMockServer(router: Router) {
  const httpServer = createServer(express().use(router));
  const keyDirectory = mkdtempSync(path.join(tmpdir(), 'dustbook-store-keys-'));
  const getOrigin = () => `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const sendToMock: typeof fetch = (url, options) => {
    const { host, pathname, search } = new URL(String(url));
    return fetch(`${getOrigin()}/${host}${pathname}${search}`, options);
  };

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  });

  afterAll(() => {
    httpServer.close();
    rmSync(keyDirectory, { recursive: true });
  });

  return {
    getOrigin,
    /** Returns the path of the file. */
    writeKeyFile(fileName: string, content: string | Buffer) {
      const filePath = path.join(keyDirectory, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
    /** Gives `context` the production verifiers for `environment`, with the mock as their network. */
    configureContext(context: ServerContext, environment: NodeJS.ProcessEnv) {
      context.config = parseConfig({ DATABASE_URL: context.config.DATABASE_URL, ...environment });
      context.storeVerifiers = createStoreVerifiers(context.config, sendToMock);
    },
  };
}
