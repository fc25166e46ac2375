export { RsvpScreen as default } from '../../../../features/rsvp/rsvp-screen.tsx';
