import { createFakeAccounts } from './createFakeAccounts';
import { createFakeFiles, formatStatus } from './createFakeFiles';
import { createErrorResponse, createOperations } from './createOperations';

const FILE_PATH = /^\/files\/([^/]+)/;

/**
 * An in-memory API with canned results, for tests; `createMemoryHttp` connects the app to it.
 * An operation is named "METHOD /path/template", such as "GET /files/{id}/status".
 */
export function createFakeServer({ clock }) {
  const accounts = createFakeAccounts({ clock });
  const files = createFakeFiles({ clock });
  const operations = createOperations({ accounts, files });
  const faultsByOperation = new Map();
  const exchanges = [];
  let acceptsSockets = true;

  function resolveRequest(request) {
    const accessToken = request.headers.get('Authorization')?.replace('Bearer ', '');
    const account = accounts.authenticate(accessToken);
    const fileId = FILE_PATH.exec(request.path)?.[1];
    const file = files.listOwned(account).find(({ remoteFileId }) => remoteFileId === fileId);
    return { ...request, account, file };
  }

  async function handleRequest(request) {
    const operation = `${request.method} ${request.path.replace(FILE_PATH, '/files/{id}')}`;
    const fault = faultsByOperation.get(operation)?.shift();
    const exchange = { operation, requestBody: request.body };
    exchanges.push(exchange);
    if (fault === 'noResponse') return new Promise(() => {});
    exchange.response = fault?.status
      ? createErrorResponse(fault.status, fault.errorCode)
      : operations[operation](resolveRequest(request));
    if (fault === 'lostResponse') throw new Error(`The response to ${operation} was lost`);
    return exchange.response;
  }

  /** The WebSocket. Returns its unsubscribe function, or `null` if the handshake fails. */
  function watchStatus(request, onStatus) {
    const { file } = resolveRequest(request);
    if (!file || !acceptsSockets) return null;
    onStatus(formatStatus(file));
    return files.onChange((changedFile) => changedFile === file && onStatus(formatStatus(file)));
  }

  return {
    handleRequest,
    watchStatus,
    accounts,
    files,
    /** Every request so far: `{operation, requestBody, response}`. */
    exchanges,
    countRequests: (operation) => exchanges.filter((other) => other.operation === operation).length,
    /**
     * Applies one fault to each of the next requests of `operation`.
     * @param {...({status: number, errorCode: string}|'noResponse'|'lostResponse')} faults
     */
    injectFaults: (operation, ...faults) => faultsByOperation.set(operation, faults),
    refuseSockets() {
      acceptsSockets = false;
    },
  };
}
