export { VendorScreen as default } from '../../../../features/vendors/vendor-screen.tsx';
