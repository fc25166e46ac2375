export { VendorForm as default } from '../../../features/vendors/vendor-form.tsx';
