import { type Connection, REQUEST_WINDOW_MS, type RequestWindow } from '../database.ts';

// The table is unlogged, so counting costs no fsync. It is in neither migrations nor backups.
const CREATE_TABLE_SQL = `
  create unlogged table if not exists "request-windows" (
    "memberId" text primary key,
    "workspaceId" text not null,
    "requestCount" bigint not null,
    "endsAtMs" bigint not null
  )`;

const COUNT_SQL = `
  insert into "request-windows" as stored values ($1, $2, 1, $4)
  on conflict ("memberId") do update set
    "requestCount" = case when stored."endsAtMs" > $3 then stored."requestCount" + 1 else 1 end,
    "endsAtMs" = case when stored."endsAtMs" > $3 then stored."endsAtMs" else $4 end
  returning "requestCount", "endsAtMs"`;

export async function createRequestWindowsTable({ execute }: Connection): Promise<void> {
  await execute(CREATE_TABLE_SQL, []);
}

export async function countSharedRequest(
  { execute }: Connection,
  member: { id: string; workspaceId: string },
  nowMs: number,
): Promise<RequestWindow> {
  const [row] = await execute(COUNT_SQL, [
    member.id,
    member.workspaceId,
    nowMs,
    nowMs + REQUEST_WINDOW_MS,
  ]);
  return { requestCount: Number(row?.requestCount), endsAtMs: Number(row?.endsAtMs) };
}
