import { resolveReportOwnerId } from '@crm/domain/rules/permissions';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { useExportAction } from '../exports/export-actions.ts';
import { BalanceSections } from './balance-sections.tsx';

export function BalancesScreen(): ReactNode {
  const ownerId = resolveReportOwnerId(useViewer().member, null);
  const exportActions = [
    { ...useExportAction('invoices'), label: 'Export all invoices' },
    { ...useExportAction('payments'), label: 'Export all payments' },
  ];
  return (
    <Screen
      title="Who owes what"
      overline={ownerId ? 'Your events' : undefined}
      backPath="/"
      menuActions={exportActions}
    >
      <ScrollBody>
        <BalanceSections ownerId={ownerId} />
      </ScrollBody>
    </Screen>
  );
}
