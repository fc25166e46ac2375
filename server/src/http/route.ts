import { ApiError } from '@crm/domain/api/errors';
import { CHANGE_NUMBER_HEADER } from '@crm/domain/api/sync';
import { idField } from '@crm/domain/schema/field-types';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import * as v from 'valibot';
import { Store } from '../database/store.ts';
import type { Transaction } from '../records/transaction.ts';
import { writeWorkspace } from '../records/write-workspace.ts';
import type { Services } from '../services.ts';
import { requireActiveSession, authenticateRequest, type Session } from './authenticate.ts';
import { readJsonObject } from './request-body.ts';
import { assertWithinRequestRate } from './request-rate.ts';
import { parseInput } from './request-schemas.ts';

const DEFAULT_MAX_BODY_BYTES = 1024 * 1024;

declare module 'hono' {
  interface ContextVariableMap {
    /** Set once the request's token or shared link is verified. */
    workspaceId: string;
  }
}

export type HttpContext = Context<{ Bindings: HttpBindings }>;

export interface RouteDeclaration<Query = unknown, Body = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  query?: v.GenericSchema<unknown, Query>;
  /** The JSON body. Without this schema, the handler may read the body itself. */
  body?: v.GenericSchema<unknown, Body>;
  /** Replaces `body` in the OpenAPI document: a schema that is validated later, or a media type. */
  documentedBody?: v.GenericSchema | string;
  maxBodyBytes?: number;
  /** For each success status: a JSON schema, a media type, or null for no body. */
  responses: Record<number, v.GenericSchema | string | null>;
}

export interface PublicRequest<Query = unknown, Body = unknown> {
  services: Services;
  http: HttpContext;
  /** The path's `:id` segment, validated as a UUID; empty when the path has none. */
  id: string;
  query: Query;
  body: Body;
}

export interface MemberRequest<Query = unknown, Body = unknown> extends PublicRequest<Query, Body> {
  session: Session;
  /** Reads the caller's workspace. Inside `write`, read through the transaction instead. */
  store: Store;
  write: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

/** What a member's route, a shared link and a signed URL all provide. */
export type WorkspaceRequest = Pick<MemberRequest, 'services' | 'http' | 'store'>;

export interface Route extends RouteDeclaration {
  access: 'public' | 'member' | 'owner';
  handleRequest: (services: Services, http: HttpContext) => Promise<Response>;
}

type Handler<Request> = (request: Request) => Response | Promise<Response>;

function parsePathId(http: HttpContext): string {
  const segment = http.req.param('id');
  if (segment === undefined) return '';
  const result = v.safeParse(idField.schema, segment);
  if (!result.success) throw new ApiError('not_found', 'There is no record with this id.');
  return result.output;
}

async function parseRequest<Query, Body>(
  { query, body, maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: RouteDeclaration<Query, Body>,
  services: Services,
  http: HttpContext,
): Promise<PublicRequest<Query, Body>> {
  return {
    services,
    http,
    id: parsePathId(http),
    query: (query && parseInput(query, http.req.query())) as Query,
    body: (body && parseInput(body, await readJsonObject(http.env.incoming, maxBodyBytes))) as Body,
  };
}

/** Declares a route that needs no token. */
export function definePublicRoute<Query, Body>(
  declaration: RouteDeclaration<Query, Body> & { handle: Handler<PublicRequest<Query, Body>> },
): Route {
  return {
    ...declaration,
    access: 'public',
    handleRequest: async (services, http) =>
      declaration.handle(await parseRequest(declaration, services, http)),
  };
}

/** Declares a route for signed-in members, or with `access: 'owner'` for the Owner alone. */
export function defineRoute<Query, Body>(
  declaration: RouteDeclaration<Query, Body> & {
    access?: 'owner';
    handle: Handler<MemberRequest<Query, Body>>;
  },
): Route {
  return {
    ...declaration,
    access: declaration.access ?? 'member',
    async handleRequest(services, http) {
      const session = await authenticateRequest(services, http.env.incoming.headers.authorization);
      const { member } = session;
      await assertWithinRequestRate(services, member);
      if (declaration.access === 'owner' && member.role !== 'owner') {
        throw new ApiError('forbidden', 'Only the Owner can do this.');
      }
      const { workspaceId } = member;
      http.set('workspaceId', workspaceId);
      return declaration.handle({
        ...(await parseRequest(declaration, services, http)),
        session,
        store: new Store(services.database.getWorkspaceReader(workspaceId), workspaceId),
        write: (work) =>
          writeWorkspace(services, { workspaceId, member }, async (transaction) => {
            // The session may have ended while the body was arriving or the write was queued.
            await requireActiveSession(services, session.id, transaction.connection);
            transaction.commitCallbacks.push((changeNumber) => {
              http.env.outgoing.setHeader(CHANGE_NUMBER_HEADER, changeNumber);
            });
            return work(transaction);
          }),
      });
    },
  };
}
