import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { FilterButton, MemberFilter } from '../../ui/filter-button.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { Toolbar } from '../../ui/screen/screen.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Fill, Row } from '../../ui/stack.tsx';
import { listUsedValues, type PipelineFilter } from './pipeline-queries.ts';

interface FilterProps {
  filter: PipelineFilter;
  onChange: (filter: PipelineFilter) => void;
}

export function OwnerFilter({ filter, onChange }: FilterProps): ReactNode {
  return (
    <MemberFilter
      label="Owner"
      value={filter.ownerId}
      onChange={(ownerId) => onChange({ ...filter, ownerId })}
    />
  );
}

function SourceFilter({ filter, onChange }: FilterProps): ReactNode {
  const sources = useLiveQuery(listUsedValues, 'source') ?? [];
  return (
    <FilterButton
      label="Source"
      options={[
        { value: null, label: 'All sources' },
        ...sources.map((source) => ({ value: source, label: source })),
      ]}
      value={filter.source}
      onChange={(source) => onChange({ ...filter, source })}
    />
  );
}

/** On a wide screen, `OwnerFilter` is in the screen's header instead. */
export function PipelineToolbar(props: FilterProps): ReactNode {
  const { filter, onChange } = props;
  const isWide = useIsWide();
  return (
    <Toolbar>
      <Row>
        <Fill>
          <SearchField
            label="Search leads"
            value={filter.searchText}
            onChange={(searchText) => onChange({ ...filter, searchText })}
          />
        </Fill>
        {isWide && <SourceFilter {...props} />}
      </Row>
      {!isWide && (
        <Row style={{ flexWrap: 'wrap' }}>
          <OwnerFilter {...props} />
          <SourceFilter {...props} />
        </Row>
      )}
    </Toolbar>
  );
}
