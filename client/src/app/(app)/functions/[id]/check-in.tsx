export { DoorScreen as default } from '../../../../features/check-in/door-screen.tsx';
