import { readFileSync, unwatchFile, watchFile } from 'node:fs';
import { createServer, type Server, type ServerOptions } from 'node:https';
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import type { Logger } from 'pino';
import type { TlsFiles } from '../config/settings.ts';
import { describeCause, OperatorError } from '../operator-error.ts';

const POLL_INTERVAL_MS = 1000;

function readCredentials({ certificateFile, keyFile }: TlsFiles): SecureContextOptions {
  try {
    const credentials = { cert: readFileSync(certificateFile), key: readFileSync(keyFile) };
    createSecureContext(credentials);
    return credentials;
  } catch (cause) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be readable PEM files of a certificate and its key (${describeCause(cause)}).`,
      { cause },
    );
  }
}

/** Serves the certificate in `files`, and each renewal of it without a restart. */
export function createTlsServer(files: TlsFiles, options: ServerOptions, logger: Logger): Server {
  const server = createServer({ ...options, ...readCredentials(files) });

  function reloadCredentials(): void {
    try {
      server.setSecureContext(readCredentials(files));
      logger.info('Reloaded the TLS certificate');
    } catch (error) {
      logger.warn({ err: error }, 'The changed TLS files are unusable; keeping the previous ones');
    }
  }

  // Polling follows symbolic links and renames, which is how ACME clients replace the files.
  for (const file of [files.certificateFile, files.keyFile]) {
    watchFile(file, { interval: POLL_INTERVAL_MS, persistent: false }, reloadCredentials);
    server.once('close', () => unwatchFile(file, reloadCredentials));
  }
  return server;
}
