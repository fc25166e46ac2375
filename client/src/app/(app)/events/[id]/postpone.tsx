export { PostponeScreen as default } from '../../../../features/postponing/postpone-screen.tsx';
