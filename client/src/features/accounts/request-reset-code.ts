import type { Client } from '../../data/client.ts';

export async function requestResetCode({ api }: Client, email: string | null): Promise<void> {
  await api.sendAnonymously({ method: 'POST', path: '/v1/auth/forgot-password', body: { email } });
}
