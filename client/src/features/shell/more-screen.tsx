import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useViewer } from '../../data/viewer.ts';
import { CardList } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { useSecondaryDestinations } from './destinations.ts';

export function MoreScreen(): ReactNode {
  const { workspace } = useViewer();
  const destinations = useSecondaryDestinations();
  return (
    <Screen title="More" overline={workspace.name}>
      <ScrollBody>
        <CardList>
          {destinations.map(({ label, path, icon }) => (
            <ListRow
              key={path}
              title={label}
              icon={icon}
              hasChevron
              onPress={() => router.navigate(path)}
            />
          ))}
        </CardList>
      </ScrollBody>
    </Screen>
  );
}
