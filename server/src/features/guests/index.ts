import { hasChanged, listCurrentRecords } from '../../records/hooks.ts';
import type { Feature } from '../feature.ts';
import { invitationRoutes } from './invitation-routes.ts';
import {
  clearInvitesEveryone,
  inviteToCreatedFunctions,
  inviteToRemainingFunctions,
} from './invite-everyone.ts';
import { assertGuestPhonesUnique } from './phone-guard.ts';
import { addPlusOnesToParties, inviteCreatedPlusOnes } from './plus-ones.ts';
import {
  assertGuestLinksValid,
  assertHeadCountFunctionsValid,
  assertInvitationsValid,
} from './reference-guards.ts';
import { fillInheritedRsvp, updateGuestRsvps, updateInvitationRsvps } from './rsvp-rules.ts';

export const guestsFeature: Feature = {
  routes: invitationRoutes,
  hooks: {
    guests: {
      async afterSave(transaction, changes) {
        await addPlusOnesToParties(transaction, changes);
        await inviteCreatedPlusOnes(transaction, changes);
        await updateInvitationRsvps(transaction, changes);
      },
      async guard(transaction, changes) {
        await assertGuestPhonesUnique(transaction, changes);
        await assertGuestLinksValid(transaction, changes);
      },
    },
    invitations: {
      fillDefaults: fillInheritedRsvp,
      async afterSave(transaction, changes) {
        await inviteToRemainingFunctions(transaction, changes);
        const rsvpChanges = changes.filter((change) => hasChanged(change, 'rsvp'));
        await updateGuestRsvps(transaction, listCurrentRecords(rsvpChanges));
      },
      async afterDelete(transaction, invitations) {
        await updateGuestRsvps(transaction, invitations);
        await clearInvitesEveryone(transaction, invitations);
      },
      guard: assertInvitationsValid,
    },
    functions: { afterSave: inviteToCreatedFunctions },
    'event-services': { guard: assertHeadCountFunctionsValid },
  },
};
