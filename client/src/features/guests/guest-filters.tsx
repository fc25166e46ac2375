import { formatCount, formatNumber } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { chooseOption } from '../../ui/dialogs/choose-option.tsx';
import { FilterButton } from '../../ui/filter-button.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { toOptions } from '../../ui/options.ts';
import type { IconAction } from '../../ui/screen/screen-header.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Column, Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { FunctionTiles } from './function-tiles.tsx';
import type { GuestOverview } from './guest-overview.ts';
import { countMeals, type GuestFilter, type GuestGroup } from './guest-queries.ts';

const RSVP_FILTER_OPTIONS = toOptions<GuestFilter['rsvp']>({
  all: 'All',
  yes: 'Coming',
  pending: 'Pending',
  no: 'Declined',
});

const GROUP_LABELS: Record<GuestGroup['kind'], string> = {
  uninvited: 'Not invited to anything',
  dietaryNeeds: 'With dietary needs',
  travelling: 'With a room or arrival',
  tag: 'Tag',
  meal: 'Meal',
};

function formatGroup(group: GuestGroup): string {
  return 'name' in group ? `${GROUP_LABELS[group.kind]}: ${group.name}` : GROUP_LABELS[group.kind];
}

function listGroups({ facets, isEveryoneInvited }: GuestOverview): GuestGroup[] {
  const groups: (GuestGroup | false)[] = [
    !isEveryoneInvited && { kind: 'uninvited' },
    facets.hasDietaryNeeds && { kind: 'dietaryNeeds' },
    facets.hasTravellers && { kind: 'travelling' },
    ...facets.tags.map((name) => ({ kind: 'tag', name }) as const),
    ...facets.meals.map((name) => ({ kind: 'meal', name }) as const),
  ];
  return groups.filter((group) => group !== false);
}

function MealCounts({
  eventId,
  functionId,
}: Pick<GuestFilter, 'eventId' | 'functionId'>): ReactNode {
  const rows = useLiveQuery(countMeals, eventId, functionId);
  const details = rows?.map(
    ({ meal, guestCount }) => `${formatNumber(guestCount)} ${meal ?? 'not chosen'}`,
  );
  const text = details?.length === 0 ? 'nobody is coming yet' : joinDetails(...(details ?? []));
  return <Text variant="secondary">{`Meals: ${text}`}</Text>;
}

function GuestSummary({
  overview,
  functionId,
}: {
  overview: GuestOverview;
  functionId: string | null;
}): ReactNode {
  const { eventId, facets, functions, isEveryoneInvited } = overview;
  const eventFunction = functions.find(({ id }) => id === functionId);
  const { counts } = eventFunction ?? overview;
  return (
    <Row gap={24} style={{ flexWrap: 'wrap', rowGap: 2 }}>
      <Text variant="secondary">
        {joinDetails(
          eventFunction
            ? `${formatNumber(counts.all)} invited to ${eventFunction.title}`
            : formatCount(counts.all, 'guest'),
          `${formatNumber(counts.yes)} coming`,
          `${formatNumber(counts.pending)} pending`,
          `${formatNumber(counts.no)} declined`,
        )}
      </Text>
      {facets.meals.length > 0 && <MealCounts eventId={eventId} functionId={functionId} />}
      {isEveryoneInvited && functions.length > 1 && (
        <Text variant="secondary">
          Everyone is invited to every function. Select guests to change that.
        </Text>
      )}
    </Row>
  );
}

interface GuestFiltersProps {
  filter: GuestFilter;
  overview: GuestOverview;
  onChange: (filter: GuestFilter) => void;
  onStartSelecting: () => void;
  /** Offered while `filter` narrows the list. */
  exportAction: IconAction;
  /** Shown beside the search. It stays mounted, and so focused, when the first guest is added. */
  quickEntry: ReactNode;
}

export function GuestFilters({
  filter,
  overview,
  onChange,
  onStartSelecting,
  exportAction,
  quickEntry,
}: GuestFiltersProps): ReactNode {
  const isWide = useIsWide();
  const ToolButton = isWide ? Button : IconButton;
  const groups = listGroups(overview);
  const hasGuests = overview.counts.all > 0;
  const isFiltered =
    filter.rsvp !== 'all' || [filter.functionId, filter.group, filter.searchText].some(Boolean);

  async function chooseGroup(): Promise<void> {
    const options = groups.map((group) => ({ value: group, label: formatGroup(group) }));
    const option = await chooseOption({ title: 'Show only', options });
    if (option) onChange({ ...filter, group: option.value });
  }

  return (
    <Column gap={8}>
      {overview.showsFunctionTiles && (
        <FunctionTiles
          functions={overview.functions}
          selectedId={filter.functionId}
          onSelect={(functionId) => onChange({ ...filter, functionId })}
        />
      )}
      <Row gap={isWide ? 8 : 4} style={{ alignItems: 'flex-start' }}>
        {quickEntry && <Fill>{quickEntry}</Fill>}
        {hasGuests && (
          <>
            <Fill>
              <SearchField
                label="Search guests"
                value={filter.searchText}
                onChange={(searchText) => onChange({ ...filter, searchText })}
              />
            </Fill>
            <FilterButton
              label="Show guests"
              options={RSVP_FILTER_OPTIONS}
              value={filter.rsvp}
              onChange={(rsvp) => onChange({ ...filter, rsvp })}
            />
            {groups.length > 0 && (
              <ToolButton label="More filters" icon={Tag} onPress={chooseGroup} />
            )}
          </>
        )}
      </Row>
      {filter.group && (
        <Row>
          <Button
            label={formatGroup(filter.group)}
            accessibilityLabel={`Remove filter: ${formatGroup(filter.group)}`}
            icon={X}
            onPress={() => onChange({ ...filter, group: null })}
          />
        </Row>
      )}
      {hasGuests && (
        <Row>
          <Fill>
            <GuestSummary overview={overview} functionId={filter.functionId} />
          </Fill>
          {isFiltered && <ToolButton {...exportAction} label="Export these guests" />}
          {!isWide && (
            <IconButton label="Select guests" icon={ListChecks} onPress={onStartSelecting} />
          )}
        </Row>
      )}
    </Column>
  );
}
