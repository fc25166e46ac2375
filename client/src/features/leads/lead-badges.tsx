import type { LeadStage } from '@crm/domain/entities/lead';
import { LEAD_STAGE_LABELS } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatDueDate } from '../../ui/date-format.ts';
import { getDeviceDate } from '../../ui/device-time.ts';
import type { Tone } from '../../ui/theme.ts';

const STAGE_TONES: Record<LeadStage, Tone> = {
  new: 'neutral',
  contacted: 'info',
  qualified: 'accent',
  proposal: 'warning',
  won: 'success',
  lost: 'danger',
};

export function StageBadge({ stage }: { stage: LeadStage }): ReactNode {
  return <Badge label={LEAD_STAGE_LABELS[stage]} tone={STAGE_TONES[stage]} />;
}

export function FollowUpBadge({ followUpAt }: { followUpAt: string }): ReactNode {
  const today = useToday();
  const date = getDeviceDate(followUpAt);
  const upcomingTone = date === today ? 'warning' : 'neutral';
  return <Badge label={formatDueDate(date, today)} tone={date < today ? 'danger' : upcomingTone} />;
}
