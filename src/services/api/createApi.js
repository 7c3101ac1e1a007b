import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const TIMEOUT_MS = 15000;

function createAuthorizationHeader(accessToken) {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

/**
 * Runs `send(signal, restartTimeout)`, which resolves to `{status, body}`, and resolves to the body
 * of a 2xx response. Every failure, including a timeout and `outerSignal`, is an ApiError.
 */
async function runRequest(send, outerSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timeoutId = setTimeout(abort, TIMEOUT_MS);
  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abort, TIMEOUT_MS);
  }
  outerSignal?.addEventListener('abort', abort);
  if (outerSignal?.aborted) abort();

  let response;
  try {
    response = await send(controller.signal, restartTimeout);
  } catch (cause) {
    throw new ApiError(null, undefined, { cause });
  } finally {
    clearTimeout(timeoutId);
    outerSignal?.removeEventListener('abort', abort);
  }
  if (response.status >= 300) throw new ApiError(response.status, response.body);
  return response.body;
}

/** A proxy can answer an error with HTML. A successful response must be JSON. */
function parseUploadResponse({ status, text }) {
  const isJson = status < 300 || text.startsWith('{');
  return { status, body: isJson ? JSON.parse(text) : undefined };
}

/** One function for each operation of server/openapi.yaml. It holds no state. */
export function createApi({ apiUrl, http }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl: apiUrl, fetch: (request) => http.fetch(request) });
  const getUrl = (path) => apiUrl.replace(/\/$/, '') + path;

  function callOperation(method, path, { accessToken, id, body } = {}) {
    return runRequest(async (signal) => {
      const { data, error, response } = await client.request(method, path, {
        params: { path: { id } },
        headers: createAuthorizationHeader(accessToken),
        body,
        signal,
      });
      return { status: response.status, body: data ?? error };
    });
  }

  /**
   * Times out after 15 s without progress.
   * @returns {Promise<Schemas['UploadResult']>}
   */
  function uploadFile(accessToken, { idempotencyKey, title, filePaths, signal, onProgress }) {
    return runRequest(async (requestSignal, restartTimeout) => {
      const response = await http.uploadForm({
        url: getUrl('/files'),
        headers: { ...createAuthorizationHeader(accessToken), 'Idempotency-Key': idempotencyKey },
        fields: { title },
        filePaths,
        signal: requestSignal,
        onProgress(progress) {
          restartTimeout();
          onProgress(progress);
        },
      });
      return parseUploadResponse(response);
    }, signal);
  }

  /** Calls `onStatus` with each FileStatus, and returns a function that closes the WebSocket. */
  function watchFileStatus(accessToken, id, { onStatus, onClose }) {
    const url = getUrl(`/files/${encodeURIComponent(id)}/events`).replace(/^http/, 'ws');
    const onMessage = (text) => onStatus(JSON.parse(text));
    return http.openSocket(url, ['bearer', accessToken], { onMessage, onClose });
  }

  return {
    /** @returns {Promise<Schemas['SessionTokens']>} */
    createGuest: () => callOperation('post', '/auth/guest'),
    requestCode: (email) => callOperation('post', '/auth/request-code', { body: { email } }),
    /** @returns {Promise<Schemas['SessionTokens']>} */
    verifyCode: (accessToken, body) => callOperation('post', '/auth/verify', { accessToken, body }),
    /** @returns {Promise<Schemas['SessionTokens']>} */
    refreshSession: (refreshToken) =>
      callOperation('post', '/auth/refresh', { body: { refreshToken } }),
    signOut: (refreshToken) => callOperation('post', '/auth/sign-out', { body: { refreshToken } }),
    deleteAccount: (accessToken) => callOperation('delete', '/account', { accessToken }),
    /** @returns {Promise<Schemas['FileList']>} */
    listFiles: (accessToken) => callOperation('get', '/files', { accessToken }),
    uploadFile,
    renameFile: (accessToken, id, title) =>
      callOperation('patch', '/files/{id}', { accessToken, id, body: { title } }),
    deleteFile: (accessToken, id) => callOperation('delete', '/files/{id}', { accessToken, id }),
    /** @returns {Promise<Schemas['FileStatus']>} */
    getFileStatus: (accessToken, id) =>
      callOperation('get', '/files/{id}/status', { accessToken, id }),
    watchFileStatus,
    /** @returns {Promise<Schemas['Arrangements']>} */
    getFileArrangements: (accessToken, id) =>
      callOperation('get', '/files/{id}/arrangements', { accessToken, id }),
    /** @returns {Promise<Schemas['FileScore']>} */
    getFileScore: (accessToken, id) =>
      callOperation('get', '/files/{id}/score', { accessToken, id }),
  };
}
