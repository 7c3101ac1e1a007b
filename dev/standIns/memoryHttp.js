function createRequest(method, url, headers, body) {
  return { method, path: new URL(url).pathname, headers: new Headers(headers), body };
}

/** The `http` adapter, connected in memory to a fake `server`. It fails while `network` is offline. */
export function createMemoryHttp({ server, files, network }) {
  function sendRequest(request, signal) {
    return new Promise((resolve, reject) => {
      if (!network.isOnline() || signal.aborted) throw new Error('Network request failed');
      signal.addEventListener('abort', () => reject(new Error('Request was aborted')));
      server.handleRequest(request).then(resolve, reject);
    });
  }

  async function fetch(request) {
    const text = await request.text();
    const { status, body } = await sendRequest(
      createRequest(
        request.method,
        request.url,
        request.headers,
        text ? JSON.parse(text) : undefined
      ),
      request.signal
    );
    return new Response(body ? JSON.stringify(body) : null, { status });
  }

  async function uploadForm({ url, headers, fields, filePaths, signal, onProgress }) {
    const form = { ...fields, file: await Promise.all(filePaths.map(files.readBytes)) };
    onProgress(0.5);
    const { status, body } = await sendRequest(createRequest('POST', url, headers, form), signal);
    return { status, text: JSON.stringify(body) };
  }

  function openSocket(url, [, accessToken], { onMessage, onClose }) {
    const request = createRequest('GET', url, { Authorization: `Bearer ${accessToken}` });
    let unsubscribe = null;
    // A real socket calls no listener before `openSocket` returns.
    const opened = Promise.resolve().then(() => {
      unsubscribe =
        network.isOnline() &&
        server.watchStatus(request, (status) => onMessage(JSON.stringify(status)));
      if (!unsubscribe) onClose();
    });
    return () => opened.then(() => unsubscribe && unsubscribe());
  }

  return { fetch, uploadForm, openSocket };
}
