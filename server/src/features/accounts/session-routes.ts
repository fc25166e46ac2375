import { tokensSchema } from '@crm/domain/api/accounts';
import * as v from 'valibot';
import { createUnauthenticatedError } from '../../http/authenticate.ts';
import { definePublicRoute, defineRoute, type Route } from '../../http/route.ts';
import { endSession, refreshSession } from './sessions.ts';

export const refreshRoute: Route = definePublicRoute({
  method: 'post',
  path: '/v1/auth/refresh',
  summary: 'Exchange a refresh token; it works until its successor is used',
  body: v.object({ refreshToken: v.string('Send the refresh token as text.') }),
  responses: { 200: tokensSchema },
  async handle({ services, body, http }) {
    const tokens = await refreshSession(services, body.refreshToken);
    if (!tokens) throw createUnauthenticatedError();
    return http.json(tokens);
  },
});

export const signOutRoute: Route = defineRoute({
  method: 'post',
  path: '/v1/auth/sign-out',
  summary: 'End the current session',
  responses: { 204: null },
  async handle({ services, session, http }) {
    await services.database.runTransaction((connection) => endSession(connection, session.id));
    return http.body(null, 204);
  },
});
