import { joinDetails } from '@crm/domain/format/labels';
import type { SystemFields } from '@crm/domain/schema/entity';
import type { ReactNode } from 'react';
import { useMemberName } from '../../data/viewer.ts';
import { formatDate } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import { DetailRow } from '../../ui/list/list-row.tsx';

/** When `record` was created, and by whom. */
export function CreationRow({ record }: { record: SystemFields }): ReactNode {
  const creatorName = useMemberName(record.createdBy);
  const date = formatDate(getDeviceDate(record.createdAt));
  return <DetailRow label="Added" value={joinDetails(date, creatorName)} />;
}
