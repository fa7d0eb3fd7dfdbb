import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig } from './config';

const DATABASE_URL = 'postgres://localhost/dustbook';
const exampleVariables = parseEnv(
  readFileSync(new URL('../../.env.example', import.meta.url), 'utf8')
);

it('names a missing variable', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});

it('has the defaults that .env.example shows', () => {
  expect(parseConfig({ ...exampleVariables, DATABASE_URL })).toEqual(parseConfig({ DATABASE_URL }));
});

it('configures no store by default', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({ appStore: null, googlePlay: null });
});

it('rejects a store that is partly configured', () => {
  expect(() => parseConfig({ DATABASE_URL, GOOGLE_PLAY_PACKAGE_NAME: 'test.dustbook' })).toThrow(
    'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'
  );
});

it('rejects a redirect URI that is not a URL', () => {
  expect(() => parseConfig({ DATABASE_URL, OAUTH_REDIRECT_URIS: 'sign-in' })).toThrow(
    'OAUTH_REDIRECT_URIS'
  );
});
