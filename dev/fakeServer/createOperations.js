import { createCannedResult } from './cannedResult';
import { formatStatus } from './createFakeFiles';

const NO_CONTENT = { status: 204 };

export function createErrorResponse(status, errorCode) {
  return { status, body: { errorCode, message: errorCode } };
}

const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

function summariseFile(file) {
  const { remoteFileId, idempotencyKey, title, createdAt } = file;
  const { status } = formatStatus(file);
  return { remoteFileId, idempotencyKey, title, createdAt, status, sourceType: 'audio' };
}

/** Maps "METHOD /path/template" to a function of `{headers, body, account, file}`. */
export function createOperations({ accounts, files }) {
  const requireAccount = (handle) => (request) =>
    request.account ? handle(request) : UNAUTHORIZED;
  const requireFile = (handle) =>
    requireAccount((request) =>
      request.file ? handle(request) : createErrorResponse(404, 'not_found')
    );
  const sendResult = (kind) =>
    requireFile(({ file }) =>
      formatStatus(file).status === 'ready'
        ? { status: 200, body: createCannedResult(file.outcome)[kind] }
        : createErrorResponse(409, 'not_ready')
    );

  return {
    'POST /auth/guest': () => ({ status: 201, body: accounts.createGuest() }),
    'POST /auth/request-code': ({ body }) => {
      accounts.sendCode(body.email);
      return NO_CONTENT;
    },
    'POST /auth/verify': ({ headers, body, account }) => {
      if (headers.has('Authorization') && !account) return UNAUTHORIZED;
      const signIn = accounts.verifyCode(body.email, body.code);
      if (!signIn) return createErrorResponse(400, 'invalid_code');
      if (account?.email === null) {
        files.listOwned(account).forEach((file) => (file.account = signIn.account));
        accounts.deleteAccount(account);
      }
      return { status: 200, body: signIn.tokens };
    },
    'POST /auth/refresh': ({ body }) => {
      const tokens = accounts.refreshSession(body.refreshToken);
      return tokens ? { status: 200, body: tokens } : UNAUTHORIZED;
    },
    'POST /auth/sign-out': ({ body }) => {
      accounts.signOut(body.refreshToken);
      return NO_CONTENT;
    },
    'DELETE /account': requireAccount(({ account }) => {
      files.removeFiles(files.listOwned(account));
      accounts.deleteAccount(account);
      return NO_CONTENT;
    }),
    'GET /files': requireAccount(({ account }) => ({
      status: 200,
      body: { files: files.listOwned(account).map(summariseFile) },
    })),
    'POST /files': requireAccount(({ headers, body, account }) => {
      const idempotencyKey = headers.get('Idempotency-Key');
      const file = files.addFile(account, { idempotencyKey, title: body.title, parts: body.file });
      return { status: 201, body: { remoteFileId: file.remoteFileId } };
    }),
    'PATCH /files/{id}': requireFile(({ file, body }) => {
      file.title = body.title;
      return NO_CONTENT;
    }),
    'DELETE /files/{id}': requireFile(({ file }) => {
      files.removeFiles([file]);
      return NO_CONTENT;
    }),
    'GET /files/{id}/status': requireFile(({ file }) => ({
      status: 200,
      body: formatStatus(file),
    })),
    'GET /files/{id}/arrangements': sendResult('arrangements'),
    'GET /files/{id}/score': sendResult('score'),
  };
}
