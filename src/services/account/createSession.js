import { jwtDecode } from 'jwt-decode';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { ApiError } from '../api/ApiError';

const REFRESH_AHEAD_MS = 60000;
const SIGNED_OUT_MESSAGE = 'You’ve been signed out. Sign in again from Settings.';

/**
 * Authorises API calls. Changes of the tokens run one at a time, so concurrent calls share one
 * refresh, and a call that a sign-in interrupts continues with the new account.
 */
export function createSession({ api, credentials, clock, toasts }) {
  const { getTokens, saveTokens } = credentials;
  const enqueue = createTaskQueue();

  function expiresSoon({ accessToken }) {
    return jwtDecode(accessToken).exp * 1000 - clock.getDate().getTime() < REFRESH_AHEAD_MS;
  }

  async function signOutLocally() {
    if (getTokens().email) toasts.show(SIGNED_OUT_MESSAGE);
    await saveTokens(null);
  }

  /** Only a 401 ends the session. After any other failure the same token is presented again. */
  async function refreshTokens() {
    try {
      await saveTokens(await api.refreshSession(getTokens().refreshToken));
    } catch (error) {
      if (error.status !== 401) throw error;
      await signOutLocally();
    }
  }

  function requireTokens() {
    if (!getTokens()) throw new ApiError(401, { message: 'No session exists' });
    return getTokens();
  }

  /** Runs `replace` unless another task has replaced `tokens` first. */
  function replaceTokens(tokens, replace) {
    return enqueue(() => getTokens() === tokens && replace());
  }

  async function callWithTokens(call, onUnauthorized) {
    const tokens = requireTokens();
    try {
      return await call(tokens.accessToken);
    } catch (error) {
      if (error.status === 401) await replaceTokens(tokens, onUnauthorized);
      throw error;
    }
  }

  /** Resolves to `call(accessToken)`. After a 401 it refreshes once, and then signs out. */
  async function callAuthorized(call) {
    const tokens = requireTokens();
    if (expiresSoon(tokens)) await replaceTokens(tokens, refreshTokens);
    try {
      return await callWithTokens(call, refreshTokens);
    } catch (error) {
      if (error.status !== 401) throw error;
      return callWithTokens(call, signOutLocally);
    }
  }

  /** Runs `change(tokens)` with fresh tokens, or `null`, while no other task can replace them. */
  function changeAccount(change) {
    return enqueue(async () => {
      if (getTokens()) await refreshTokens();
      return change(getTokens());
    });
  }

  return {
    callAuthorized,
    changeAccount,
    hasSession: () => getTokens() !== null,
    /** Creates a guest account if there is no session. */
    ensureSession: () => replaceTokens(null, async () => saveTokens(await api.createGuest())),
    /** Works offline: `revokeEndedSessions` tells the server. */
    endSession: () => enqueue(credentials.retireTokens),
    async revokeEndedSessions() {
      for (const refreshToken of credentials.store.getState().retiredTokens) {
        await api.signOut(refreshToken);
        await enqueue(() => credentials.removeRetiredToken(refreshToken));
      }
    },
  };
}
