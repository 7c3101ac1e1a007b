const ACCESS_TOKEN_LIFETIME_SEC = 15 * 60;

/** The fake server's accounts and sessions. An account is `{email}`, compared by identity. */
export function createFakeAccounts({ clock }) {
  const accountsByEmail = new Map();
  const codesByEmail = new Map();
  const sessionsByRefreshToken = new Map();
  const grantsByAccessToken = new Map();
  let serialNumber = 0;

  const getNowSec = () => Math.floor(clock.getDate().getTime() / 1000);

  function issueTokens(session) {
    const exp = getNowSec() + ACCESS_TOKEN_LIFETIME_SEC;
    const payload = Buffer.from(JSON.stringify({ exp, jti: ++serialNumber })).toString('base64url');
    const tokens = {
      accessToken: `e30.${payload}.unsigned`,
      refreshToken: `refresh-${serialNumber}`,
    };
    grantsByAccessToken.set(tokens.accessToken, { session, exp });
    sessionsByRefreshToken.set(tokens.refreshToken, session);
    return { ...tokens, email: session.account.email };
  }

  const isActive = (session) => session && !session.isRevoked && !session.account.isDeleted;

  return {
    createGuest: () => issueTokens({ account: { email: null } }),
    sendCode: (email) => codesByEmail.set(email, String(100000 + ++serialNumber)),
    getCode: (email) => codesByEmail.get(email),
    /** Returns `{account, tokens}`, or `null` for an incorrect code. */
    verifyCode(email, code) {
      if (codesByEmail.get(email) !== code) return null;
      codesByEmail.delete(email);
      const account = accountsByEmail.get(email) ?? { email };
      accountsByEmail.set(email, account);
      return { account, tokens: issueTokens({ account }) };
    },
    refreshSession(refreshToken) {
      const session = sessionsByRefreshToken.get(refreshToken);
      return isActive(session) ? issueTokens(session) : null;
    },
    signOut(refreshToken) {
      const session = sessionsByRefreshToken.get(refreshToken);
      if (session) session.isRevoked = true;
    },
    /** Returns the account of a valid access token, or `null`. */
    authenticate(accessToken) {
      const grant = grantsByAccessToken.get(accessToken);
      return isActive(grant?.session) && grant.exp > getNowSec() ? grant.session.account : null;
    },
    deleteAccount(account) {
      account.isDeleted = true;
      accountsByEmail.delete(account.email);
    },
    countSessions: () => new Set([...sessionsByRefreshToken.values()].filter(isActive)).size,
    invalidateAccessTokens: () => grantsByAccessToken.clear(),
    revokeSessions: () => sessionsByRefreshToken.forEach((session) => (session.isRevoked = true)),
  };
}
