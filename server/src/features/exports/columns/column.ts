import { getZonedDate } from '@crm/domain/rules/time-zone';
import type { AnyRecord } from '@crm/domain/schema/entity';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Store } from '../../../database/store.ts';
import type { MemberRequest } from '../../../http/route.ts';
import type { Cell } from '../files/sheet.ts';

export interface ExportScope {
  store: Store;
  workspace: RecordOf<'workspaces'>;
  /** The calendar date in the workspace's zone. */
  today: string;
  /** The values that the exported records' fields must have. */
  filters: Record<string, unknown>;
}

export interface Column<Value extends Cell = Cell> {
  header: string;
  /** Returns one cell for each record of a page, so that a look-up is one query a page. */
  readCells: (records: AnyRecord[]) => Value[] | Promise<Value[]>;
}

/** Changes the columns that follow from an entity's declaration. */
export interface ColumnOverrides {
  columnsByFieldName?: Record<string, Column[]>;
  extraColumns?: Column[];
}

export async function loadExportScope(
  { services, store }: Pick<MemberRequest, 'services' | 'store'>,
  filters: ExportScope['filters'] = {},
): Promise<ExportScope> {
  const workspace = await store.getWorkspace();
  const today = getZonedDate(services.clock.now().toISOString(), workspace.timeZone);
  return { store, workspace, today, filters };
}
