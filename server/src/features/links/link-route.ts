import { ApiError } from '@crm/domain/api/errors';
import type { LinkKind } from '@crm/domain/api/links';
import type { RecordOf } from '@crm/domain/schema/registry';
import { Store } from '../../database/store.ts';
import {
  definePublicRoute,
  type PublicRequest,
  type Route,
  type RouteDeclaration,
} from '../../http/route.ts';
import { type Page, sendErrorPage, sendPage } from '../../pages/page.ts';
import type { Transaction } from '../../records/transaction.ts';
import { writeWorkspace } from '../../records/write-workspace.ts';
import { getLinkPath, type LinkRow } from './links.ts';

export interface LinkRequest<Query = unknown> extends PublicRequest<Query> {
  link: LinkRow;
  /** The link's own path, to which a sub-page's path is appended. */
  linkPath: string;
  workspace: RecordOf<'workspaces'>;
  store: Store;
  /** Records written here have no `createdBy`. Only a POST may write records. */
  write: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Wraps the content in the layout, with the agency's logo and, by default, its current name. */
  sendPage: (page: Page, brandName?: string) => Promise<Response>;
}

interface LinkRouteDeclaration<Query> extends Pick<
  RouteDeclaration<Query>,
  'summary' | 'query' | 'responses'
> {
  kind: LinkKind;
  method: 'get' | 'post';
  /** Appended to the link's path, as in `/pdf`. */
  subpath?: string;
  handle: (request: LinkRequest<Query>) => Promise<Response>;
}

async function findLink(
  { services, http }: PublicRequest,
  kind: LinkKind,
): Promise<LinkRow | undefined> {
  const token = http.req.param('token') ?? '';
  if (!/^[\w-]+$/.test(token)) return undefined;
  return services.database.reader.db
    .selectFrom('links')
    .selectAll()
    .where('token', '=', token)
    .where('kind', '=', kind)
    .executeTakeFirst();
}

async function openLink<Query>(
  request: PublicRequest<Query>,
  kind: LinkKind,
): Promise<LinkRequest<Query>> {
  const link = await findLink(request, kind);
  if (!link)
    throw new ApiError(
      'not_found',
      'This link no longer works. Ask whoever sent it for a new one.',
    );

  const { services, http } = request;
  const { workspaceId } = link;
  http.set('workspaceId', workspaceId);
  const store = new Store(services.database.getWorkspaceReader(workspaceId), workspaceId);
  const workspace = await store.getWorkspace();
  const linkPath = getLinkPath(link);
  const logoPath = workspace.logoId && `${linkPath}/logo`;
  return {
    ...request,
    link,
    linkPath,
    workspace,
    store,
    write: (work) => writeWorkspace(services, { workspaceId, member: null }, work),
    sendPage: (page, name = workspace.name) => sendPage(http, page, { name, logoPath }),
  };
}

/** Declares a route under a shared link. Its token is the only credential; errors are pages. */
export function defineLinkRoute<Query>({
  kind,
  subpath = '',
  handle,
  ...declaration
}: LinkRouteDeclaration<Query>): Route {
  const route = definePublicRoute({
    ...declaration,
    path: getLinkPath({ kind, token: ':token' }) + subpath,
    handle: async (request) => handle(await openLink(request, kind)),
  });
  return {
    ...route,
    handleRequest: (services, http) =>
      route
        .handleRequest(services, http)
        .catch((error: unknown) => sendErrorPage(http, error, services.logger)),
  };
}
