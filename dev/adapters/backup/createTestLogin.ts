import type { Http, OAuthClient } from '../../../src/adapters/backup';

/** Signs in to the fake Drive without a password: the authorization code is the account's name. */
export function createTestLogin(
  http: Http,
  apiUrl: string,
  getAccountName: () => string,
): OAuthClient {
  async function exchangeGrant(grant: Record<string, string>) {
    const { status, body } = await http.sendRequest({
      method: 'POST',
      url: `${apiUrl}/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(grant).toString(),
    });
    if (status !== 200) {
      return null;
    }
    const tokens = JSON.parse(body);
    return {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token ?? grant.refresh_token,
    };
  }
  return {
    requestTokens: () =>
      exchangeGrant({
        grant_type: 'authorization_code',
        code: getAccountName(),
      }),
    refreshTokens: refreshToken =>
      exchangeGrant({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      }),
  };
}
