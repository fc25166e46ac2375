import type { ReactNode } from 'react';
import { useWorkspaceToday } from '../../ui/clock.ts';
import { formatDueDate } from '../../ui/date-format.ts';
import { Text } from '../../ui/text.tsx';

/** A row's subtitle: the due date, marked when it is past, and then `detail`. */
export function DueDetails({ dueOn, detail }: { dueOn: string | null; detail: string }): ReactNode {
  const today = useWorkspaceToday();
  if (dueOn === null) return detail;
  return (
    <>
      <Text variant="secondary" tone={dueOn < today ? 'danger' : undefined}>
        {formatDueDate(dueOn, today)}
      </Text>
      {detail && ` · ${detail}`}
    </>
  );
}
