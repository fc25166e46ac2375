import { useRecord } from '../../data/record-queries.ts';

export const PARENT_LABELS = { lead: 'Lead', event: 'Event' };

export function useParentName(parentId: string | null): string | undefined {
  const lead = useRecord('leads', parentId);
  const event = useRecord('events', parentId);
  return lead?.title ?? event?.name;
}
