export { TableScreen as default } from '../../../../features/seating/table-screen.tsx';
