import { joinDetails } from '@crm/domain/format/labels';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useContentWidth } from '../../ui/layout.ts';
import type { TableColumn } from '../../ui/list/table.tsx';
import { openRecord } from '../../ui/navigation.ts';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import { useAddressColumns } from '../contacts/address-row.tsx';
import { formatArrival } from './format-arrival.ts';
import type { GuestOverview } from './guest-overview.ts';
import type { GuestFilter, GuestRow } from './guest-queries.ts';
import { InvitationButton } from './invitation-button.tsx';
import { RsvpButton } from './rsvp-button.tsx';

/** Minimum widths, including the gap after each column. */
const NAME_AND_PARTY_WIDTH = 340;
const FUNCTION_WIDTH = 88;
const DETAILS_WIDTH = 210;

interface LinkCellProps {
  entityName: 'guests' | 'parties';
  id: string;
  name: string | null;
}

/** Other cells of the table hold buttons, so a name is pressable instead of the whole row. */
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
  renderCell: ({ id, name }) => <LinkCell entityName="guests" id={id} name={name} />,
};
const PARTY_COLUMN: TableColumn<GuestRow> = {
  title: 'Party',
  flex: 1.6,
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

function createFunctionColumn(eventFunction: RecordOf<'functions'>): TableColumn<GuestRow> {
  return {
    title: eventFunction.title,
    renderCell: (guest) => (
      <InvitationButton
        guest={guest}
        eventFunction={eventFunction}
        invitations={guest.invitations}
        isCompact
      />
    ),
  };
}

/** When not all functions fit, only the one that the filter selects has a column. */
export function useGuestColumns(
  overview: GuestOverview,
  filter: GuestFilter,
): TableColumn<GuestRow>[] {
  const { facets, functions, showsFunctions } = overview;
  const addressColumns = useAddressColumns();
  const spareWidth = useContentWidth() - NAME_AND_PARTY_WIDTH - functions.length * FUNCTION_WIDTH;
  const nameColumns = facets.hasParties ? [NAME_COLUMN, PARTY_COLUMN] : [NAME_COLUMN];
  const detailColumns = filter.group?.kind === 'travelling' ? TRAVEL_COLUMNS : MEAL_COLUMNS;

  if (!showsFunctions) {
    const hasDetails = facets.meals.length > 0 || facets.hasDietaryNeeds || facets.hasTravellers;
    return [...nameColumns, RSVP_COLUMN, ...(hasDetails ? detailColumns : addressColumns)];
  }
  if (spareWidth < 0) {
    const selected = functions.find(({ id }) => id === filter.functionId);
    return [
      ...nameColumns,
      selected ? createFunctionColumn(selected) : RSVP_COLUMN,
      ...detailColumns,
    ];
  }
  return [
    ...nameColumns,
    ...functions.map(createFunctionColumn),
    ...(spareWidth >= DETAILS_WIDTH ? detailColumns : []),
  ];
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
