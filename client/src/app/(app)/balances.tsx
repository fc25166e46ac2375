export { BalancesScreen as default } from '../../features/payments/balances-screen.tsx';
