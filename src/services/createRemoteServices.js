import { createAccount } from './account/createAccount';
import { createCredentials } from './account/createCredentials';
import { createSession } from './account/createSession';
import { createApi } from './api/createApi';
import { createRetrier } from './api/createRetrier';
import { createLibrarySync } from './uploads/createLibrarySync';
import { createUploads } from './uploads/createUploads';

/** The services that use the API, in the order in which they load. */
export function createRemoteServices(dependencies) {
  const api = createApi(dependencies);
  const credentials = createCredentials(dependencies);
  const session = createSession({ ...dependencies, api, credentials });
  const shared = { ...dependencies, api, session, retrier: createRetrier(dependencies) };
  const librarySync = createLibrarySync(shared);
  const uploads = createUploads({ ...shared, onUploaded: librarySync.requestSync });
  const account = createAccount({ ...shared, credentials, librarySync, uploads });
  return { account, uploads, librarySync };
}
