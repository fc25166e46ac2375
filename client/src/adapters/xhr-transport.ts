import { ConnectionError, type Transport, type TransportRequest } from '../data/ports/transport.ts';

function toRequestBody(body: TransportRequest['body']): XMLHttpRequestBodyInit | undefined {
  if (typeof body !== 'object') return body;
  // React Native streams the local file that `{ uri }` names; the DOM's types lack that form.
  return body.blob ?? ({ uri: body.uri } as unknown as XMLHttpRequestBodyInit);
}

/** XMLHttpRequest is the only network API that certificate pinning covers on phones. */
export function createXhrTransport(serverUrl: string): Transport {
  return {
    send: ({
      method,
      path,
      headers,
      body,
      isBinaryResponse,
      timeoutMs,
      signal,
      onProgress,
      onBytesReceived,
    }) =>
      new Promise((resolve, reject) => {
        if (signal?.aborted) throw new ConnectionError();
        const request = new XMLHttpRequest();
        request.open(method, serverUrl + path);
        request.timeout = timeoutMs;
        if (isBinaryResponse) request.responseType = 'arraybuffer';
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        if (onProgress) {
          const target: XMLHttpRequestEventTarget = isBinaryResponse ? request : request.upload;
          target.addEventListener('progress', ({ loaded, total }) => {
            if (total > 0) onProgress(loaded / total);
          });
        }
        if (onBytesReceived) {
          request.addEventListener('progress', ({ loaded }) => onBytesReceived(loaded));
        }
        request.addEventListener('load', () =>
          resolve({
            status: request.status,
            text: isBinaryResponse ? '' : request.responseText,
            bytes: isBinaryResponse ? (request.response as ArrayBuffer) : undefined,
            getHeader: (name) => request.getResponseHeader(name),
          }),
        );
        for (const eventName of ['error', 'timeout', 'abort']) {
          request.addEventListener(eventName, () => reject(new ConnectionError()));
        }
        // A signal may outlive its request, and must not keep the response in memory.
        const abortRequest = (): void => request.abort();
        signal?.addEventListener('abort', abortRequest);
        request.addEventListener('loadend', () =>
          signal?.removeEventListener('abort', abortRequest),
        );
        request.send(toRequestBody(body));
      }),
  };
}
