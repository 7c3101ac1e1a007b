const POLL_INTERVAL_MS = 3000;
const SOCKET_IDLE_TIMEOUT_MS = 20000;

/** Resolves to the final status from the WebSocket, or to `null` when a poll is due. */
function listenForOutcome({ api, accessToken, remoteFileId, signal, onProgress }) {
  return new Promise((resolve) => {
    const requestPoll = () => stopListening(null);
    let timeoutId = setTimeout(requestPoll, POLL_INTERVAL_MS);
    signal.addEventListener('abort', requestPoll);
    const closeSocket = api.watchFileStatus(accessToken, remoteFileId, {
      onClose: () => schedulePoll(POLL_INTERVAL_MS),
      onStatus(fileStatus) {
        if (fileStatus.status !== 'processing') return stopListening(fileStatus);
        onProgress(fileStatus.progress);
        schedulePoll(SOCKET_IDLE_TIMEOUT_MS);
      },
    });

    function schedulePoll(delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(requestPoll, delayMs);
    }

    function stopListening(fileStatus) {
      clearTimeout(timeoutId);
      signal.removeEventListener('abort', requestPoll);
      closeSocket();
      resolve(fileStatus);
    }
  });
}

/**
 * Follows a conversion by WebSocket, and polls whenever the socket is closed or silent.
 * @returns {Promise<import('../api/schema').components['schemas']['FileStatus']>} Ready or failed.
 */
export async function waitForOutcome({ api, session, remoteFileId, signal, onProgress }) {
  while (!signal.aborted) {
    const outcome = await session.callAuthorized(async (accessToken) => {
      const fileStatus = await api.getFileStatus(accessToken, remoteFileId);
      if (fileStatus.status !== 'processing') return fileStatus;
      if (signal.aborted) return null;
      onProgress(fileStatus.progress);
      return listenForOutcome({ api, accessToken, remoteFileId, signal, onProgress });
    });
    if (outcome) return outcome;
  }
  throw new Error(`Waiting for file ${remoteFileId} was aborted`);
}
