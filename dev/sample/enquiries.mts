import { createEnquiryLink, openEnquiryForm } from '../../server/test/support/enquiries.ts';
import type { Team } from './team.mts';
import { getRelativeDate } from './values.mts';

export async function createEnquiry({ owner }: Team): Promise<void> {
  const { submitForm } = await openEnquiryForm(await createEnquiryLink(owner));
  await submitForm({
    name: 'Nadia Haddad',
    email: 'nadia.haddad@example.com',
    phone: '+1 312 555 0142',
    occasion: 'Engagement party',
    eventDate: getRelativeDate(140),
    guestCount: '90',
    budget: '14000',
    message: 'We would love a rooftop with a view, a mezze table and a small live band.',
  });
}
