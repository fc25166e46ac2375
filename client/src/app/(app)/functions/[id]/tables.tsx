export { SeatingScreen as default } from '../../../../features/seating/seating-screen.tsx';
