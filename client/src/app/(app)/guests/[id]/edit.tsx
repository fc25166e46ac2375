export { GuestFormScreen as default } from '../../../../features/guests/guest-form.tsx';
