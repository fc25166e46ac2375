import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { createContext, use } from 'react';

/** The signed-in member and what every screen needs to know about their workspace. */
export interface Viewer {
  member: RecordOf<'members'>;
  workspace: RecordOf<'workspaces'>;
  /** Includes removed members, whose names stay on what they did. */
  members: RecordOf<'members'>[];
}

export const ViewerContext = createContext<Viewer | null>(null);

/** Returns null until the first sync page has arrived. */
export async function findViewer(db: Reader, memberId: string): Promise<Viewer | null> {
  const [workspace, members] = await Promise.all([
    db.selectFrom('workspaces').selectAll().executeTakeFirst(),
    db.selectFrom('members').selectAll().orderBy('displayName').execute(),
  ]);
  const member = members.find(({ id }) => id === memberId);
  return workspace && member ? { member, workspace, members } : null;
}

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer requires a signed-in session with a synced workspace');
  return viewer;
}

export function useMemberName(memberId: string | null): string | null {
  return useViewer().members.find(({ id }) => id === memberId)?.displayName ?? null;
}

export function useActiveMembers(): RecordOf<'members'>[] {
  return useViewer().members.filter((member) => member.removedAt === null);
}
