export { AccountLayout as default } from '../../features/accounts/account-layout.tsx';
