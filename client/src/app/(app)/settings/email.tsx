export { ChangeEmailScreen as default } from '../../../features/settings/change-email-screen.tsx';
