import type { Attendee } from '@crm/domain/queries/attendance';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import type { Door } from './use-door.ts';

interface PartyButtonProps {
  door: Door;
  guests: Attendee[];
  variant: 'primary' | 'text';
}

export function PartyButton({ door, guests, variant }: PartyButtonProps): ReactNode {
  const label = guests.length === 2 ? 'Check in both' : `Check in all ${guests.length}`;
  return (
    <Button
      label={label}
      accessibilityLabel={`${label}: ${guests[0]?.partyName}`}
      variant={variant}
      needsConnection
      onPress={() => door.checkInGuests(guests)}
    />
  );
}
