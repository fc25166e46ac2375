import { isIPv6 } from 'node:net';
import { createSample } from './create-sample.mts';

const HEALTH_TIMEOUT_MS = 5000;

function isServerHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/v1/health`, { signal: AbortSignal.timeout(HEALTH_TIMEOUT_MS) }).then(
    (response) => response.ok,
    () => false,
  );
}

const { HOST = '127.0.0.1', PORT = '8787' } = process.env;
const serverUrl = `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${PORT}`;

if (!(await isServerHealthy(serverUrl))) {
  console.error(
    `No server answers at ${serverUrl}. Start one with "npm run dev", or set HOST and PORT.`,
  );
  process.exit(1);
}

const { owner, members, password } = await createSample(serverUrl);
console.log(`Created ${owner.workspace.name}. Sign in with:\n`);
console.log(`Owner:    ${owner.member.email}`);
for (const { member } of members) console.log(`Member:   ${member.email}`);
console.log(`Password: ${password}`);
