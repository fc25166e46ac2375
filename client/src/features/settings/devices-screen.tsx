import type { Device, DeviceList } from '@crm/domain/api/accounts';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useClient } from '../../data/client-context.tsx';
import { useServerQuery } from '../../data/use-server-query.ts';
import { sendWrite } from '../../data/writes.ts';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { useToday } from '../../ui/clock.ts';
import { formatInstant } from '../../ui/date-format.ts';
import { confirmAction } from '../../ui/dialogs/confirm-action.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { ServerContent } from '../../ui/server-content.tsx';
import { Text } from '../../ui/text.tsx';

const DEVICES_PATH = '/v1/account/devices';

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut: () => unknown }): ReactNode {
  const today = useToday();
  const signedInText = `Signed in: ${formatInstant(device.signedInAt, today)}`;
  const lastActiveText = `Last active: ${formatInstant(device.lastActiveAt, today)}`;
  return (
    <ListRow
      title={device.name}
      subtitle={device.isCurrent ? signedInText : `${signedInText}\n${lastActiveText}`}
      icon={device.isMobile ? Smartphone : Monitor}
      trailing={device.isCurrent && <Badge label="This device" tone="primary" />}
      trailingControl={
        !device.isCurrent && (
          <Button
            label="Sign out"
            accessibilityLabel={`Sign out ${device.name}`}
            variant="text"
            needsConnection
            onPress={onSignOut}
          />
        )
      }
    />
  );
}

export function DevicesScreen(): ReactNode {
  const client = useClient();
  const query = useServerQuery<DeviceList>(DEVICES_PATH);

  async function signOutDevices(description: string, path: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Sign out ${description}?`,
      message: 'Access ends at once. Your workspace is erased from a device when it next connects.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendWrite(client, { method: 'DELETE', path });
    await query.reload();
  }

  return (
    <Screen title="Devices" backPath="/settings">
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <Text tone="muted">If you do not recognise one, sign it out and change your password.</Text>
        <ServerContent query={query}>
          {({ items }) => (
            <>
              <CardList>
                {items.map((device) => (
                  <DeviceRow
                    key={device.id}
                    device={device}
                    onSignOut={() => signOutDevices(device.name, `${DEVICES_PATH}/${device.id}`)}
                  />
                ))}
              </CardList>
              {items.length > 1 && (
                <Button
                  label="Sign out all other devices"
                  needsConnection
                  onPress={() => signOutDevices('all other devices', DEVICES_PATH)}
                />
              )}
            </>
          )}
        </ServerContent>
      </ScrollBody>
    </Screen>
  );
}
