import { authorize, refresh } from 'react-native-app-auth';
import Config from 'react-native-config';
import * as keychain from 'react-native-keychain';
import { createNativeBackupAdapters } from '.';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-app-auth', () => ({
  authorize: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('react-native-keychain', () => {
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

const { getDriveEndpoint, secrets } = createNativeBackupAdapters({});
const createLibraryError = (code, message = code) =>
  Object.assign(new Error(message), { code });

beforeEach(() => {
  Config.GOOGLE_OAUTH_CLIENT_ID_IOS = 'client';
  Config.GOOGLE_OAUTH_REDIRECT_URI_IOS = 'org.vannondh.app:/oauth2redirect';
});

it('has no Drive endpoint without a client id', () => {
  Config.GOOGLE_OAUTH_CLIENT_ID_IOS = '';
  expect(getDriveEndpoint()).toBeNull();
});

it('requests only the app folder scope, with PKCE', async () => {
  authorize.mockResolvedValue({ ...TOKENS, scopes: [DRIVE_SCOPE] });
  expect(await getDriveEndpoint().oauth.requestTokens()).toEqual(TOKENS);
  expect(authorize.mock.lastCall[0]).toMatchObject({
    clientId: 'client',
    redirectUrl: 'org.vannondh.app:/oauth2redirect',
    scopes: [DRIVE_SCOPE],
    usePKCE: true,
  });
});

it('returns no tokens when the user declines, and rejects on other failures', async () => {
  const { requestTokens } = getDriveEndpoint().oauth;
  authorize.mockResolvedValue({ ...TOKENS, scopes: ['openid'] });
  expect(await requestTokens()).toBeNull();
  authorize.mockRejectedValue(createLibraryError('access_denied'));
  expect(await requestTokens()).toBeNull();
  authorize.mockRejectedValue(createLibraryError('browser_not_found'));
  await expect(requestTokens()).rejects.toThrow('browser_not_found');
});

it.each([
  ['authentication_error', 'User cancelled flow', true],
  ['authentication_error', 'Response state param did not match', false],
  ['authentication_error', 'Data intent is null', false],
  ['authentication_failed', '(org.openid.appauth.general error -3.)', true],
  ['authentication_failed', '(org.openid.appauth.general error -5.)', false],
])('takes %s with "%s" as declined: %s', async (code, message, isDeclined) => {
  const error = createLibraryError(code, message);
  authorize.mockRejectedValue(error);
  const outcome = await getDriveEndpoint()
    .oauth.requestTokens()
    .catch(cause => cause);
  expect(outcome).toBe(isDeclined ? null : error);
});

it('keeps the refresh token unless it is reported as invalid', async () => {
  const { refreshTokens } = getDriveEndpoint().oauth;
  refresh.mockResolvedValue({ accessToken: 'access', refreshToken: '' });
  expect(await refreshTokens('refresh')).toEqual(TOKENS);
  refresh.mockRejectedValue(createLibraryError('token_refresh_failed'));
  await expect(refreshTokens('refresh')).rejects.toThrow(
    'token_refresh_failed',
  );
  refresh.mockRejectedValue(createLibraryError('invalid_grant'));
  expect(await refreshTokens('refresh')).toBeNull();
});

it('stores a secret on this device only, without a biometric prompt', async () => {
  keychain.setGenericPassword.mockResolvedValue({ service: 'key' });
  await secrets.setItem('key', 'value');
  expect(keychain.setGenericPassword).toHaveBeenCalledWith('key', 'value', {
    service: 'key',
    storage: 'KeystoreAESGCM_NoAuth',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

it('reads a missing or undecryptable secret as null', async () => {
  keychain.getGenericPassword
    .mockResolvedValueOnce({ password: 'value' })
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce(createLibraryError('E_CRYPTO_FAILED'));
  for (const expectedValue of ['value', null, null]) {
    expect(await secrets.getItem('key')).toBe(expectedValue);
  }
});
