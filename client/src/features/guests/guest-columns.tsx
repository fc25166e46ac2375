import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useContentWidth } from '../../ui/layout.ts';
import type { Table, TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useAddressColumns } from '../contacts/address-row.tsx';
import { formatArrival } from './format-arrival.ts';
import type { GuestOverview } from './guest-overview.ts';
import type { GuestFilter, GuestRow } from './guest-queries.ts';
import { InvitationButton } from './invitation-button.tsx';
import { RsvpBadge, RsvpButton } from './rsvp-button.tsx';

/** Minimum widths, including the gap after each column. */
const NAME_AND_PARTY_WIDTH = 340;
const FUNCTION_WIDTH = 88;
const DETAILS_WIDTH = 210;

interface LinkCellProps {
  entityName: 'guests' | 'parties';
  id: string;
  name: string | null;
}

/** Buttons must not be nested, so a row with an answer button has pressable names instead. */
function LinkCell({ entityName, id, name }: LinkCellProps): ReactNode {
  return (
    <Touchable onPress={() => openRecord(entityName, id)} style={styles.linkCell}>
      <Text variant={entityName === 'guests' ? 'strong' : 'body'} numberOfLines={1}>
        {name}
      </Text>
    </Touchable>
  );
}

const NAME_COLUMN: TableColumn<GuestRow> = {
  title: 'Name',
  flex: 2,
  renderCell: (guest) => guest.name,
};
const PARTY_COLUMN: TableColumn<GuestRow> = {
  title: 'Party',
  flex: 1.6,
  renderCell: (guest) => guest.partyName,
};
const NAME_LINK_COLUMN: TableColumn<GuestRow> = {
  ...NAME_COLUMN,
  renderCell: ({ id, name }) => <LinkCell entityName="guests" id={id} name={name} />,
};
const PARTY_LINK_COLUMN: TableColumn<GuestRow> = {
  ...PARTY_COLUMN,
  renderCell: ({ partyId, partyName }) =>
    partyId && <LinkCell entityName="parties" id={partyId} name={partyName} />,
};
const RSVP_COLUMN: TableColumn<GuestRow> = {
  title: 'RSVP',
  flex: 1.5,
  renderCell: (guest) => <RsvpButton guest={guest} />,
};
const MEAL_COLUMNS: TableColumn<GuestRow>[] = [
  { title: 'Meal', flex: 1.1, renderCell: (guest) => guest.meal },
  {
    title: 'Notes',
    flex: 1.6,
    renderCell: (guest) => joinDetails(guest.dietaryNeeds, guest.notes),
  },
];
const TRAVEL_COLUMNS: TableColumn<GuestRow>[] = [
  { title: 'Room', renderCell: (guest) => guest.room },
  { title: 'Arrival', flex: 1.7, renderCell: formatArrival },
];

function createBadgeColumn(
  { id, title }: RecordOf<'functions'>,
  isEveryoneInvited: boolean,
): TableColumn<GuestRow> {
  return {
    title,
    renderCell(guest) {
      const invitation = guest.invitations.find(({ functionId }) => functionId === id);
      if (!invitation && !isEveryoneInvited) return <Text tone="muted">–</Text>;
      return <RsvpBadge rsvp={(invitation ?? guest).rsvp} />;
    },
  };
}

function createButtonColumn(
  eventFunction: RecordOf<'functions'>,
  isEveryoneInvited: boolean,
): TableColumn<GuestRow> {
  return {
    ...RSVP_COLUMN,
    title: eventFunction.title,
    renderCell: (guest) => (
      <InvitationButton
        guest={guest}
        eventFunction={eventFunction}
        invitations={guest.invitations}
        isEveryoneInvited={isEveryoneInvited}
      />
    ),
  };
}

/**
 * With a column for every function, the row is one button that opens the guest: a button in each
 * cell is too slow to render. A single answer column is edited in place.
 */
export function useGuestTable(overview: GuestOverview, filter: GuestFilter): Table<GuestRow> {
  const { facets, functions, showsFunctions, isEveryoneInvited } = overview;
  const addressColumns = useAddressColumns();
  const remainingWidth =
    useContentWidth() - NAME_AND_PARTY_WIDTH - functions.length * FUNCTION_WIDTH;
  const detailColumns = filter.group?.kind === 'travelling' ? TRAVEL_COLUMNS : MEAL_COLUMNS;
  const selectedFunction = functions.find(({ id }) => id === filter.functionId);

  if (showsFunctions && !selectedFunction && remainingWidth >= 0) {
    return {
      columns: [
        NAME_COLUMN,
        ...(facets.hasParties ? [PARTY_COLUMN] : []),
        ...functions.map((eventFunction) => createBadgeColumn(eventFunction, isEveryoneInvited)),
        ...(remainingWidth >= DETAILS_WIDTH ? detailColumns : []),
      ],
      onRowPress: ({ id }) => openRecord('guests', id),
    };
  }
  const hasDetails = facets.meals.length > 0 || facets.hasDietaryNeeds || facets.hasTravellers;
  return {
    columns: [
      NAME_LINK_COLUMN,
      ...(facets.hasParties ? [PARTY_LINK_COLUMN] : []),
      selectedFunction ? createButtonColumn(selectedFunction, isEveryoneInvited) : RSVP_COLUMN,
      ...(hasDetails ? detailColumns : addressColumns),
    ],
  };
}

const styles = StyleSheet.create({
  // Negative margins extend the touch target over the row's padding.
  linkCell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    marginVertical: -10,
    marginLeft: -4,
    paddingLeft: 4,
  },
});
