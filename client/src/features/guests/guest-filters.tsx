import { formatCount, formatNumber } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import type { ReactNode } from 'react';
import { FilterButton } from '../../ui/filter-button.tsx';
import { toOptions } from '../../ui/options.ts';
import { SearchField } from '../../ui/search-field.tsx';
import { Column, Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { GuestCounts, GuestFilter } from './guest-queries.ts';

const RSVP_FILTER_OPTIONS = toOptions<GuestFilter['rsvp']>({
  all: 'All',
  yes: 'Coming',
  pending: 'Pending',
  no: 'Declined',
});

interface GuestFiltersProps {
  filter: GuestFilter;
  counts: GuestCounts;
  onChange: (filter: GuestFilter) => void;
}

export function GuestFilters({ filter, counts, onChange }: GuestFiltersProps): ReactNode {
  return (
    <Column gap={8}>
      <Row>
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
      </Row>
      <Text variant="secondary">
        {joinDetails(
          formatCount(counts.all, 'guest'),
          `${formatNumber(counts.yes)} coming`,
          `${formatNumber(counts.pending)} pending`,
          `${formatNumber(counts.no)} declined`,
        )}
      </Text>
    </Column>
  );
}
