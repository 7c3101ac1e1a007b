import { createStore } from '../../utils/createStore';
import { ApiError } from '../api/ApiError';

/** Sign-in, sign-out and deletion. `store.email` is `null` unless the user is signed in. */
export function createAccount({ api, credentials, session, librarySync, uploads }) {
  const store = createStore({ email: null });
  credentials.store.subscribe(({ tokens }) => store.setState({ email: tokens?.email ?? null }));

  /** The account adopts the guest's uploads, and its other songs are downloaded. */
  async function verifyCode(email, code) {
    await session.changeAccount(async (tokens) =>
      credentials.saveTokens(await api.verifyCode(tokens?.accessToken, { email, code }))
    );
    librarySync.requestSync();
  }

  async function signOut() {
    await session.endSession();
    librarySync.requestSync();
  }

  function deleteAccount() {
    return session.changeAccount(async (tokens) => {
      if (!tokens) throw new ApiError(401, { message: 'The session ended before the deletion' });
      await api.deleteAccount(tokens.accessToken);
      // Otherwise the unfinished songs would be uploaded again, to a guest account.
      await Promise.all([uploads.interruptAll(), credentials.saveTokens(null)]);
    });
  }

  return {
    store,
    load: credentials.load,
    requestCode: api.requestCode,
    verifyCode,
    signOut,
    deleteAccount,
  };
}
