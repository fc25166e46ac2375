import Funnel from 'lucide-react-native/icons/funnel';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FilterButton, MemberFilter } from '../../ui/filter-button.tsx';
import { createAddAction } from '../../ui/record-actions.ts';
import { Screen, Toolbar } from '../../ui/screen/screen.tsx';
import { Row } from '../../ui/stack.tsx';
import { ENQUIRY_FORM_ACTION } from '../enquiries/enquiry-form-screen.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';
import { PipelineBoard } from './pipeline-board.tsx';
import {
  listLeadIds,
  listStageTotals,
  listUsedValues,
  NO_PIPELINE_FILTER,
  type PipelineFilter,
} from './pipeline-queries.ts';

export const ADD_LEAD_ACTION = createAddAction('Add lead', 'leads');

function PipelineFilters({
  filter,
  onChange,
}: {
  filter: PipelineFilter;
  onChange: (filter: PipelineFilter) => void;
}): ReactNode {
  const sources = useLiveQuery(listUsedValues, 'source') ?? [];
  return (
    <Toolbar>
      <Row style={{ flexWrap: 'wrap' }}>
        <MemberFilter
          label="Owner"
          value={filter.ownerId}
          onChange={(ownerId) => onChange({ ...filter, ownerId })}
        />
        <FilterButton
          label="Source"
          options={[
            { value: null, label: 'All sources' },
            ...sources.map((source) => ({ value: source, label: source })),
          ]}
          value={filter.source}
          onChange={(source) => onChange({ ...filter, source })}
        />
      </Row>
    </Toolbar>
  );
}

export function LeadsScreen(): ReactNode {
  // Null hides the filters, so that a hidden filter can never be active.
  const [filter, setFilter] = useState<PipelineFilter | null>(null);
  const totals = useLiveQuery(listStageTotals, filter ?? NO_PIPELINE_FILTER);
  const exportAction = useExportAction('leads', (db, limit) =>
    listLeadIds(db, filter ?? NO_PIPELINE_FILTER, limit),
  );
  const filterAction = {
    label: filter ? 'Clear filters' : 'Filter',
    icon: SlidersHorizontal,
    onPress: (): void => setFilter(filter ? null : NO_PIPELINE_FILTER),
  };

  return (
    <Screen
      title="Leads"
      primaryAction={ADD_LEAD_ACTION}
      actions={[filterAction, createImportAction('leads')]}
      menuActions={[ENQUIRY_FORM_ACTION, exportAction]}
    >
      {filter && <PipelineFilters filter={filter} onChange={setFilter} />}
      {totals?.length === 0 && !filter ? (
        <EmptyState
          icon={Funnel}
          title="No leads yet"
          message="Add each enquiry here, and move it along until it is won."
          actions={[
            { ...ADD_LEAD_ACTION, label: 'Add your first lead' },
            createImportAction('leads'),
          ]}
        />
      ) : (
        <PipelineBoard filter={filter ?? NO_PIPELINE_FILTER} totals={totals ?? []} />
      )}
    </Screen>
  );
}
