import { isFaultDue, issueToken } from './account';
import { sendError, sendJson, type Exchange } from './exchange';

const TOKEN_LIFETIME_SECONDS = 3599;

/** Like Google's token endpoint, answers a refresh without a new refresh token. */
export function grantTokens(exchange: Exchange, grant: URLSearchParams): void {
  const { account } = exchange;
  const refreshToken = grant.get('refresh_token');
  if (
    account.mode === 'refuse' ||
    (refreshToken && !account.refreshTokens.has(refreshToken))
  ) {
    return sendJson(exchange, 400, { error: 'invalid_grant' });
  }
  sendJson(exchange, 200, {
    token_type: 'Bearer',
    expires_in: TOKEN_LIFETIME_SECONDS,
    access_token: issueToken(account, account.accessTokens),
    refresh_token: refreshToken
      ? undefined
      : issueToken(account, account.refreshTokens),
  });
}

/** Returns true when the request may proceed, and otherwise answers it. */
export function authorizeRequest(
  exchange: Exchange,
  accessToken: string,
): boolean {
  const { account } = exchange;
  if (account.mode === 'refuse' || isFaultDue(account, 'expireToken', 3)) {
    account.accessTokens.clear();
  }
  if (!account.accessTokens.has(accessToken)) {
    sendError(exchange, 401, 'authError');
    return false;
  }
  if (isFaultDue(account, 'rateLimit', 2)) {
    // Drive uses both statuses for a rate limit.
    sendError(
      exchange,
      account.faultOpportunityCount % 4 === 1 ? 403 : 429,
      'rateLimitExceeded',
    );
    return false;
  }
  return true;
}
