import { ConnectionError, type Transport } from '../data/transport.ts';

/** XMLHttpRequest is the only network API that certificate pinning covers on phones. */
export function createXhrTransport(serverUrl: string): Transport {
  return {
    send: ({ method, path, headers, body, timeoutMs, signal }) =>
      new Promise((resolve, reject) => {
        if (signal?.aborted) throw new ConnectionError();
        const request = new XMLHttpRequest();
        request.open(method, serverUrl + path);
        request.timeout = timeoutMs;
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.addEventListener('load', () =>
          resolve({
            status: request.status,
            text: request.responseText,
            getHeader: (name) => request.getResponseHeader(name),
          }),
        );
        for (const eventName of ['error', 'timeout', 'abort']) {
          request.addEventListener(eventName, () => reject(new ConnectionError()));
        }
        signal?.addEventListener('abort', () => request.abort());
        request.send(body);
      }),
  };
}
