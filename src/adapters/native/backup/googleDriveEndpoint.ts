import {
  authorize,
  refresh,
  type AppAuthError,
  type AuthConfiguration,
} from 'react-native-app-auth';
import type { DriveEndpoint, OAuthClient } from '../../backup';
import { getBuildConfig } from '../buildConfig';

const DRIVE_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
/** A closed browser has the library's code for any failure, so only AppAuth's message identifies it. */
const BROWSER_CLOSED_PATTERN =
  /^User cancelled flow|org\.openid\.appauth\.general\D+-3\b/;

function createOAuthClient(clientId: string, redirectUrl: string): OAuthClient {
  const configuration: AuthConfiguration = {
    clientId,
    redirectUrl,
    scopes: [DRIVE_SCOPE],
    usePKCE: true,
    serviceConfiguration: {
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      tokenEndpoint: 'https://oauth2.googleapis.com/token',
    },
  };
  return {
    async requestTokens() {
      try {
        const { accessToken, refreshToken, scopes } = await authorize({
          ...configuration,
          // Without it the browser reuses its last account after a sign-out.
          additionalParameters: { prompt: 'select_account' },
        });
        // A response that lists no scopes grants the requested ones (RFC 6749, section 3.3).
        const isGranted = scopes.length === 0 || scopes.includes(DRIVE_SCOPE);
        return isGranted ? { accessToken, refreshToken } : null;
      } catch (error) {
        const { code, message } = error as AppAuthError;
        if (code === 'access_denied' || BROWSER_CLOSED_PATTERN.test(message)) {
          return null;
        }
        throw error;
      }
    },
    async refreshTokens(refreshToken) {
      try {
        const result = await refresh(configuration, { refreshToken });
        return {
          accessToken: result.accessToken,
          refreshToken: result.refreshToken || refreshToken,
        };
      } catch (error) {
        if ((error as AppAuthError).code === 'invalid_grant') {
          return null;
        }
        throw error;
      }
    },
  };
}

export function getGoogleDriveEndpoint(): DriveEndpoint | null {
  const { oauthClientId, oauthRedirectUri } = getBuildConfig();
  if (!oauthClientId || !oauthRedirectUri) {
    return null;
  }
  return {
    apiUrl: 'https://www.googleapis.com',
    oauth: createOAuthClient(oauthClientId, oauthRedirectUri),
    // On 2G the socket's send buffer drains for most of a minute without a progress event.
    stallTimeoutMs: 55_000,
    retryDelayMs: 1000,
    // iOS holds a chunk in memory, and a broken download repeats its whole range.
    chunkSizeBytes: 2 * 1024 * 1024,
  };
}
