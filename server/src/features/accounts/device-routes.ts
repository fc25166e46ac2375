import { type DeviceList, deviceSchema } from '@crm/domain/api/accounts';
import * as v from 'valibot';
import { defineRoute, type MemberRequest, type Route } from '../../http/route.ts';
import { describeDevice } from './describe-device.ts';
import { endMemberSessions, getIdleCutoff, interruptHeldSyncs } from './sessions.ts';

const MAX_LISTED_DEVICES = 100;

async function listDevices({ services, session, store }: MemberRequest): Promise<DeviceList> {
  const sessions = await store.connection.db
    .selectFrom('sessions')
    .select(['id', 'userAgent', 'createdAt as signedInAt', 'refreshedAt as lastActiveAt'])
    .where('workspaceId', '=', store.workspaceId)
    .where('memberId', '=', session.member.id)
    .where('refreshedAt', '>', getIdleCutoff(services.clock.now()))
    .orderBy((eb) => eb('id', '=', session.id), 'desc')
    .orderBy('refreshedAt', 'desc')
    .limit(MAX_LISTED_DEVICES)
    .execute();
  const devices = sessions.map(async ({ userAgent, ...device }) => ({
    ...device,
    ...(await describeDevice(userAgent)),
    isCurrent: device.id === session.id,
  }));
  return { items: await Promise.all(devices) };
}

export const deviceRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/v1/account/devices',
    summary: 'List the devices on which the caller is signed in',
    responses: { 200: v.object({ items: v.array(deviceSchema) }) },
    handle: async (request) => request.http.json(await listDevices(request)),
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/account/devices',
    summary: "Sign out all of the caller's other devices",
    responses: { 204: null },
    async handle({ services, session, store, write, http }) {
      await write((transaction) => endMemberSessions(transaction, session.member.id, session.id));
      interruptHeldSyncs(services, store.workspaceId);
      return http.body(null, 204);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/v1/account/devices/:id',
    summary: "Sign out one of the caller's devices",
    responses: { 204: null },
    async handle({ services, session, store, write, id, http }) {
      await write(({ connection }) =>
        connection.db
          .deleteFrom('sessions')
          .where('id', '=', id)
          .where('authUid', '=', session.member.authUid)
          .execute(),
      );
      interruptHeldSyncs(services, store.workspaceId);
      return http.body(null, 204);
    },
  }),
];
