import { z } from 'zod';
import { createStore } from '../../utils/createStore';

const SECURE_KEY = 'credentials';
const MARKER_KEY = 'credentialsMarker';
const MARKER_FORMAT = { version: 1, schema: z.literal(true) };
const MAX_RETIRED_TOKENS = 10;

const credentialsSchema = z.object({
  tokens: z
    .object({ accessToken: z.string(), refreshToken: z.string(), email: z.string().nullable() })
    .nullable(),
  // The refresh tokens of ended sessions that the server has not revoked yet.
  retiredTokens: z.array(z.string()),
});

/**
 * The session's tokens, in the secure store. That store outlives "Delete my data" and, on iOS, an
 * uninstall, so its tokens are valid only while a marker exists among the ordinary records.
 */
export function createCredentials({ secureStore, records }) {
  const store = createStore({ tokens: null, retiredTokens: [] });

  async function update(patch) {
    store.setState(patch);
    await secureStore.setItem(SECURE_KEY, JSON.stringify(store.getState()));
    await records.write(MARKER_KEY, MARKER_FORMAT, true);
  }

  function retireTokens() {
    const { tokens, retiredTokens } = store.getState();
    const allRetiredTokens = tokens ? [...retiredTokens, tokens.refreshToken] : retiredTokens;
    return update({ tokens: null, retiredTokens: allRetiredTokens.slice(-MAX_RETIRED_TOKENS) });
  }

  async function load() {
    try {
      const text = await secureStore.getItem(SECURE_KEY);
      if (text === null) return;
      store.setState(credentialsSchema.parse(JSON.parse(text)));
      if (!(await records.read(MARKER_KEY, MARKER_FORMAT))) await retireTokens();
    } catch (error) {
      // The account is optional, so the app starts without it.
      console.warn('Loading the credentials failed', error);
    }
  }

  return {
    store,
    load,
    getTokens: () => store.getState().tokens,
    saveTokens: (tokens) => update({ tokens }),
    retireTokens,
    removeRetiredToken: (token) =>
      update(({ retiredTokens }) => ({
        retiredTokens: retiredTokens.filter((other) => other !== token),
      })),
  };
}
