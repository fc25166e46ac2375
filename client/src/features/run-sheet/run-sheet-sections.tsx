import { joinDetails } from '@crm/domain/format/labels';
import type { RunSheetFunction, ScheduledCue } from '@crm/domain/queries/run-sheet';
import type { ReactNode } from 'react';
import { CardList } from '../../ui/card.tsx';
import { formatDate, formatLongDate, formatTime } from '../../ui/date-format.ts';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Fill } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { type CueListProps, CueRow } from './cue-row.tsx';
import { openNewCueForm } from './run-sheet-actions.ts';

export function NowAndNextSection({
  functions,
  venueToday,
  ...listProps
}: CueListProps & { functions: RunSheetFunction[]; venueToday: string }): ReactNode {
  const { current, next } = listProps.nowAndNext;
  const latestCue = current.at(-1);
  // A delay belongs to the function that is under way, even when its last cue has started.
  const firstLateCue = latestCue
    ? (next.find(({ functionId }) => functionId === latestCue.functionId) ?? latestCue)
    : next[0];
  if (!firstLateCue) return null;

  function describeContext({ functionId, date }: ScheduledCue): string {
    const functionTitle = functions.find(({ id }) => id === functionId)?.title;
    return joinDetails(date > venueToday && formatDate(date), functionTitle);
  }

  return (
    <Section
      title="Now and next"
      action={{
        label: 'Running late',
        needsConnection: true,
        onPress: () => listProps.onShiftFrom(firstLateCue),
      }}
    >
      <CardList>
        {[...current, ...next].map((cue) => (
          <CueRow key={cue.id} cue={cue} context={describeContext(cue)} {...listProps} />
        ))}
      </CardList>
    </Section>
  );
}

export function FunctionSection({
  eventFunction,
  ...listProps
}: CueListProps & { eventFunction: RunSheetFunction }): ReactNode {
  const { title, date, startTime, endTime, venue, cues } = eventFunction;
  const hours = `${formatTime(startTime)} – ${formatTime(endTime)}`;
  return (
    <Section
      title={title}
      action={{ label: 'Add', needsConnection: true, onPress: () => openNewCueForm(eventFunction) }}
    >
      <CardList>
        <RowFrame>
          <Fill>
            <Text variant="secondary">{joinDetails(formatLongDate(date), hours, venue)}</Text>
            {cues.length === 0 && (
              <Text tone="muted">No cues yet. Add what happens when, and who does it.</Text>
            )}
          </Fill>
        </RowFrame>
        {cues.map((cue) => (
          <CueRow key={cue.id} cue={cue} {...listProps} />
        ))}
      </CardList>
    </Section>
  );
}
