import { joinDetails } from '@crm/domain/format/labels';
import type { Attendee } from '@crm/domain/queries/attendance';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/badge.tsx';
import { Button } from '../../ui/button.tsx';
import { CheckMark } from '../../ui/check-circle.tsx';
import { RowFrame } from '../../ui/list/list-row.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Fill, Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import type { Door } from './use-door.ts';

interface DoorRowProps {
  door: Door;
  guest: Attendee;
}

function CheckInButton({ door, guest }: DoorRowProps): ReactNode {
  if (guest.checkedInAt !== null) {
    return (
      <Button
        label="Undo"
        accessibilityLabel={`Undo check-in of ${guest.name}`}
        variant="text"
        needsConnection
        onPress={() => door.undoCheckIn(guest)}
      />
    );
  }
  return (
    <Button
      label="Check in"
      accessibilityLabel={`Check in ${guest.name}`}
      variant={guest.isExpected ? 'primary' : 'secondary'}
      needsConnection
      onPress={() => door.checkInGuests([guest])}
    />
  );
}

function GuestBadges({ guest }: { guest: Attendee }): ReactNode {
  if (!guest.isInvited) return <Badge label="Not invited" tone="danger" />;
  return (
    <>
      {guest.functionRsvp === 'no' && <Badge label="Said no" tone="warning" />}
      {guest.tableName !== null && <Badge label={guest.tableName} tone="primary" />}
    </>
  );
}

export function DoorRow({ door, guest }: DoorRowProps): ReactNode {
  const details = joinDetails(guest.partyName, guest.meal, ...guest.tags);
  const needs = joinDetails(guest.dietaryNeeds, guest.notes);
  const arrival = door.describeArrival(guest);
  return (
    <RowFrame
      onPress={() => openRecord('guests', guest.id)}
      trailingControl={
        <View style={styles.control}>
          <CheckInButton door={door} guest={guest} />
        </View>
      }
    >
      {arrival !== null && <CheckMark isChecked />}
      <Fill>
        <Row style={styles.nameRow}>
          <Text variant="heading" numberOfLines={2}>
            {guest.name}
          </Text>
          <GuestBadges guest={guest} />
        </Row>
        {details !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {details}
          </Text>
        )}
        {needs !== '' && (
          <Text variant="secondary" tone="warning" numberOfLines={3}>
            {needs}
          </Text>
        )}
        {arrival !== null && (
          <Text variant="secondary" tone="success">
            {`In ${arrival}`}
          </Text>
        )}
      </Fill>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  control: { paddingRight: 12, paddingVertical: 8 },
  nameRow: { flexWrap: 'wrap', rowGap: 0 },
});
