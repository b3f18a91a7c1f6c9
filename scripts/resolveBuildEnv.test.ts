import { resolveBuildEnv } from './resolveBuildEnv';

const defaults = { KEY: '', CLIENT: '', URI: 'app:/redirect' };

it('prefers the environment, then .env, and copies no other variable', () => {
  expect(
    resolveBuildEnv({
      environment: { KEY: 'environment', URI: '', KEYSTORE_PASSWORD: 'secret' },
      envFile: { KEY: 'file', CLIENT: 'file' },
      defaults,
    }),
  ).toEqual({ KEY: 'environment', CLIENT: 'file', URI: 'app:/redirect' });
});

it.each([
  [{ KEYSTORE_PASSWORD: 'secret' }, 'Remove KEYSTORE_PASSWORD.'],
  [{ KEY: 'a"b' }, 'KEY must match'],
])('rejects a .env of %p', (envFile, expectedMessage) => {
  expect(() => resolveBuildEnv({ environment: {}, envFile, defaults })).toThrow(
    expectedMessage,
  );
});
