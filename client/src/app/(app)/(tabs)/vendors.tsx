export { VendorsScreen as default } from '../../../features/vendors/vendors-screen.tsx';
