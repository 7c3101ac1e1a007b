/**
 * The `http` adapter over the platform's fetch, XMLHttpRequest and WebSocket.
 * `createFilePart(path)` resolves to the FormData value for one of the app's files.
 */
export function createHttp({ createFilePart }) {
  /**
   * Posts `fields` and one "file" part for each of `filePaths`, and resolves to `{status, text}`.
   * Unlike fetch, XMLHttpRequest reports upload progress and reads files in native code.
   */
  async function uploadForm({ url, headers, fields, filePaths, signal, onProgress }) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    for (const path of filePaths) form.append('file', await createFilePart(path));
    if (signal.aborted) throw new Error(`Upload to ${url} was aborted`);

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
      request.onload = () => resolve({ status: request.status, text: request.responseText });
      request.onerror = () => reject(new Error(`Upload to ${url} failed`));
      request.ontimeout = request.onerror;
      request.onabort = () => reject(new Error(`Upload to ${url} was aborted`));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  }

  /** Returns a function that closes the socket, after which neither listener is called. */
  function openSocket(url, protocols, { onMessage, onClose }) {
    const socket = new WebSocket(url, protocols);
    socket.onmessage = (event) => onMessage(event.data);
    socket.onclose = onClose;
    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  }

  return { fetch: (request) => fetch(request), uploadForm, openSocket };
}
