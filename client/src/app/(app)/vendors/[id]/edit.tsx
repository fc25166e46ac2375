export { EditVendorScreen as default } from '../../../../features/vendors/vendor-form.tsx';
