import { describeSecondArrival } from '@crm/domain/format/check-in';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../data/use-live-query.ts';
import { Button } from '../../ui/button.tsx';
import { CardList } from '../../ui/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ScrollBody } from '../../ui/screen/screen.tsx';
import type { PartyAttendee } from '../seating/party-members.ts';
import { findDoorGuest } from './door-queries.ts';
import { DoorRow } from './door-row.tsx';
import { PartyButton } from './party-button.tsx';
import { type Door, isAwaited, useOptimisticParty } from './use-door.ts';

/** The guest who is at the door: their pass was read, or they have just been checked in. */
export interface CurrentGuest {
  id: string;
  source: 'pass' | 'check-in';
}

interface PartyProps {
  door: Door;
  storedGuest: PartyAttendee;
  warnsOfSecondArrival: boolean;
}

function Party({ door, storedGuest, warnsOfSecondArrival }: PartyProps): ReactNode {
  const { guest, companions } = useOptimisticParty(door.key, storedGuest);
  const members = [guest, ...companions];
  const awaitedMembers = members.filter(isAwaited);
  const arrival = door.describeArrival(guest);
  return (
    <>
      {warnsOfSecondArrival && arrival !== null && (
        <Notice tone="warning" message={describeSecondArrival(guest.name, arrival)} />
      )}
      {awaitedMembers.length > 1 && (
        <PartyButton door={door} guests={awaitedMembers} variant="primary" />
      )}
      <CardList>
        {members.map((member) => (
          <DoorRow key={member.id} door={door} guest={member} />
        ))}
      </CardList>
    </>
  );
}

interface PartyViewProps {
  door: Door;
  currentGuest: CurrentGuest;
  onClose: () => void;
}

export function PartyView({
  door,
  currentGuest: { id, source },
  onClose,
}: PartyViewProps): ReactNode {
  const guest = useLiveQuery(findDoorGuest, door.key, id);
  if (guest === undefined) return null;
  return (
    <ScrollBody>
      {guest ? (
        <Party door={door} storedGuest={guest} warnsOfSecondArrival={source === 'pass'} />
      ) : (
        <Notice
          tone="danger"
          message="This pass is not on this event’s guest list. Search by name instead."
        />
      )}
      <Button label="Show everyone" variant="text" onPress={onClose} />
    </ScrollBody>
  );
}
