import { resolveReportOwnerId } from '@crm/domain/rules/permissions';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { BalanceSections } from './balance-sections.tsx';

export function BalancesScreen(): ReactNode {
  const ownerId = resolveReportOwnerId(useViewer().member, null);
  return (
    <Screen title="Who owes what" overline={ownerId ? 'Your events' : undefined} backPath="/">
      <ScrollBody>
        <BalanceSections ownerId={ownerId} />
      </ScrollBody>
    </Screen>
  );
}
