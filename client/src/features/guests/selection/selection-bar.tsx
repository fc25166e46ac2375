import { formatNumber } from '@crm/domain/format/count';
import { type Actor, canDelete } from '@crm/domain/rules/permissions';
import type { Reader } from '@crm/domain/sql/reader';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useClient } from '../../../data/client-context.tsx';
import { useLiveQuery } from '../../../data/use-live-query.ts';
import { useViewer } from '../../../data/viewer.ts';
import { type Action, Button, IconButton } from '../../../ui/button.tsx';
import { useContentWidth, useGutter, useIsWide } from '../../../ui/layout.ts';
import { MenuButton } from '../../../ui/menu-button.tsx';
import { Fill, Row } from '../../../ui/stack.tsx';
import { Text } from '../../../ui/text.tsx';
import { createStyles } from '../../../ui/theme.ts';
import { showToast } from '../../../ui/toast.tsx';
import { findGuests } from '../guest-queries.ts';
import {
  addTag,
  type BulkAction,
  type BulkContext,
  createInvitationAction,
  deleteGuests,
  mailLinks,
  moveToParty,
  removeTag,
  setRsvp,
} from './bulk-actions.tsx';
import type { GuestSelection } from './use-guest-selection.ts';

const MIN_WIDTH_FOR_BUTTONS = 800;

async function canDeleteGuests(db: Reader, actor: Actor, ids: string[]): Promise<boolean> {
  if (actor.role === 'owner') return true;
  return (await findGuests(db, ids)).every((guest) => canDelete(actor, 'guests', guest));
}

interface SelectionBarProps extends Pick<BulkContext, 'overview' | 'functionId'> {
  selection: GuestSelection;
}

export function SelectionBar({ selection, overview, functionId }: SelectionBarProps): ReactNode {
  const client = useClient();
  const styles = useStyles();
  const isWide = useIsWide();
  const showsButtons = useContentWidth() >= MIN_WIDTH_FOR_BUTTONS;
  const ids = [...(selection.ids ?? [])];
  const isDeletable = useLiveQuery(canDeleteGuests, useViewer().member, ids) === true;
  const title = `${formatNumber(ids.length)} selected`;
  const hasFunctions = overview.functions.length > 0;

  function toAction(label: string, runBulkAction: BulkAction): Action {
    return {
      label,
      needsConnection: true,
      isDisabled: ids.length === 0,
      async onPress(): Promise<void> {
        const guests = await findGuests(client.copy.db, ids);
        const message = await runBulkAction({ client, overview, functionId, guests });
        if (message === null) return;
        showToast(message);
        selection.stopSelecting();
      },
    };
  }

  const commonActions = [
    ...(hasFunctions ? [toAction('Un-invite…', createInvitationAction('uninvite'))] : []),
    toAction('Put in a party', moveToParty),
    toAction('Add a tag', addTag),
    toAction('Set RSVP', setRsvp),
  ];

  return (
    <Row
      gap={isWide ? 8 : 0}
      style={[{ paddingHorizontal: useGutter(), paddingTop: 12 }, isWide && styles.footer]}
    >
      <IconButton label="Stop selecting" icon={X} onPress={selection.stopSelecting} />
      <Fill>
        <Text variant="strong" role="status">
          {title}
        </Text>
      </Fill>
      {!isWide && (
        <Button
          label="All"
          accessibilityLabel="Select all"
          variant="text"
          onPress={() => selection.setMatchingSelected(true)}
        />
      )}
      {hasFunctions && (
        <Button {...toAction('Invite…', createInvitationAction('invite'))} variant="primary" />
      )}
      {showsButtons && commonActions.map((action) => <Button key={action.label} {...action} />)}
      <MenuButton
        title={title}
        label="Actions for the selected guests"
        actions={[
          ...(showsButtons ? [] : commonActions),
          overview.facets.tags.length > 0 && toAction('Remove a tag', removeTag),
          toAction('E-mail RSVP links', mailLinks),
          isDeletable && { ...toAction('Delete guests', deleteGuests), isDestructive: true },
        ]}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingBottom: 12,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
