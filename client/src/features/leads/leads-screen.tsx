import Funnel from 'lucide-react-native/icons/funnel';
import FunnelX from 'lucide-react-native/icons/funnel-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useState } from 'react';
import { useLiveQuery, useRetainedQuery } from '../../data/use-live-query.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useIsWide } from '../../ui/layout.ts';
import { createAddAction } from '../../ui/record-actions.ts';
import { Screen } from '../../ui/screen/screen.tsx';
import { ENQUIRY_FORM_ACTION } from '../enquiries/enquiry-form-screen.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { createImportAction } from '../imports/import-actions.ts';
import { PipelineBoard } from './pipeline-board.tsx';
import { OwnerFilter, PipelineToolbar } from './pipeline-filters.tsx';
import {
  listLeadIds,
  listStageTotals,
  NO_PIPELINE_FILTER,
  type PipelineFilter,
} from './pipeline-queries.ts';

export const ADD_LEAD_ACTION = createAddAction('Add lead', 'leads');

export function LeadsScreen(): ReactNode {
  const isWide = useIsWide();
  // On a phone, null hides the toolbar, so that a hidden filter can never be active.
  const [activeFilter, setActiveFilter] = useState<PipelineFilter | null>(null);
  const filter = activeFilter ?? NO_PIPELINE_FILTER;
  const totals = useRetainedQuery(listStageTotals, filter);
  const hasNoLeads = useLiveQuery(listStageTotals, NO_PIPELINE_FILTER)?.length === 0;
  const exportAction = useExportAction('leads', (db, limit) => listLeadIds(db, filter, limit));
  const filterAction = {
    label: activeFilter ? 'Clear filters' : 'Filter',
    icon: activeFilter ? FunnelX : SlidersHorizontal,
    onPress: (): void => setActiveFilter(activeFilter ? null : NO_PIPELINE_FILTER),
  };

  return (
    <Screen
      title="Leads"
      primaryAction={ADD_LEAD_ACTION}
      leadingAccessory={
        isWide && !hasNoLeads && <OwnerFilter filter={filter} onChange={setActiveFilter} />
      }
      actions={[!isWide && !hasNoLeads && filterAction, createImportAction('leads')]}
      menuActions={[ENQUIRY_FORM_ACTION, exportAction]}
    >
      {hasNoLeads ? (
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
        <>
          {(isWide || activeFilter) && (
            <PipelineToolbar filter={filter} onChange={setActiveFilter} />
          )}
          {totals && <PipelineBoard filter={filter} totals={totals} />}
        </>
      )}
    </Screen>
  );
}
