import type { EventStatus } from '@crm/domain/entities/event';
import { EVENT_STATUS_LABELS } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import type { Tone } from '../../ui/theme.ts';

const STATUS_TONES: Record<EventStatus, Tone> = {
  planned: 'info',
  confirmed: 'success',
  in_progress: 'warning',
  completed: 'neutral',
  cancelled: 'danger',
};

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  return <Badge label={EVENT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
