import { randomBytes } from 'node:crypto';
import { type ApiClient, signUpOwner } from '../../server/test/support/api-client.ts';
import { TIME_ZONE } from './values.mts';

export interface Team {
  owner: ApiClient;
  members: [ApiClient, ApiClient];
  /** Shared by the three accounts. */
  password: string;
}

export async function createTeam(serverUrl: string): Promise<Team> {
  const password = randomBytes(9).toString('base64url');
  // An address belongs to one workspace, so each run needs new addresses.
  const suffix = randomBytes(3).toString('hex');
  const owner = await signUpOwner(serverUrl, {
    workspaceName: 'Juniper Events',
    currency: 'USD',
    region: 'US',
    timeZone: TIME_ZONE,
    displayName: 'Asha Kapoor',
    email: `asha.${suffix}@example.com`,
    password,
  });
  const jon = await owner.inviteMember({
    displayName: 'Jon Okafor',
    email: `jon.${suffix}@example.com`,
    password,
  });
  const marta = await owner.inviteMember({
    displayName: 'Marta Silva',
    email: `marta.${suffix}@example.com`,
    password,
  });
  return { owner, members: [jon, marta], password };
}
