import { formatCount } from '@crm/domain/format/count';
import { countFreeSeats, listTables, type TableOccupancy } from '@crm/domain/queries/tables';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Users from 'lucide-react-native/icons/users';
import type { Client } from '../../data/client.ts';
import { sendWrite } from '../../data/writes.ts';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import type { Option } from '../../ui/options.ts';
import { showToast } from '../../ui/toast.tsx';
import type { SeatingGroup } from './seating-queries.ts';

const SPLIT_OPTION: Option<'split'> = { value: 'split', label: 'Only one of them…', icon: Users };
const UNSEAT_OPTION: Option<null> = { value: null, label: 'Remove from table', icon: UserMinus };

/** Tables with room for `guestCount` come first; the others cannot be chosen. */
function listTableOptions(tables: TableOccupancy[], guestCount: number): Option<TableOccupancy>[] {
  return tables
    .map((table) => {
      const freeCount = countFreeSeats(table);
      const description = freeCount === 0 ? 'Full' : formatCount(freeCount, 'free seat');
      return { value: table, label: table.name, description, isDisabled: freeCount < guestCount };
    })
    .sort((left, right) => Number(left.isDisabled) - Number(right.isDisabled));
}

async function chooseOneGuest(group: SeatingGroup): Promise<SeatingGroup | null> {
  const option = await chooseOption({
    title: `Who from ${group.name}?`,
    options: group.guests.map((guest) => ({ value: guest, label: guest.name })),
  });
  return option && { ...group, name: option.label, guests: [option.value] };
}

async function seatGroup(
  client: Client,
  functionId: string,
  { name, guests, tableId: previousTableId }: SeatingGroup,
  table: TableOccupancy | null,
): Promise<void> {
  const saveTableId = (tableId: string | null): Promise<unknown> =>
    sendWrite(client, {
      method: 'POST',
      path: `/v1/functions/${functionId}/seat`,
      body: { guestIds: guests.map(({ id }) => id), tableId },
    });
  await saveTableId(table?.id ?? null);
  showToast(table ? `Seated ${name} at ${table.name}.` : `Removed ${name} from the table.`, {
    label: 'Undo',
    onPress: () => saveTableId(previousTableId),
  });
}

export async function chooseTable(
  client: Client,
  functionId: string,
  group: SeatingGroup,
): Promise<void> {
  const { name, guests, tableId } = group;
  const tables = (await listTables(client.copy.db, functionId)).filter(({ id }) => id !== tableId);
  const option = await chooseOption<TableOccupancy | 'split' | null>({
    title: `Table for ${name}${guests.length > 1 ? ` (${guests.length})` : ''}`,
    options: [
      ...(guests.length > 1 ? [SPLIT_OPTION] : []),
      ...(tableId === null ? [] : [UNSEAT_OPTION]),
      ...listTableOptions(tables, guests.length),
    ],
  });
  if (!option) return;
  if (option.value !== 'split') return seatGroup(client, functionId, group, option.value);
  const subgroup = await chooseOneGuest(group);
  if (subgroup) await chooseTable(client, functionId, subgroup);
}
