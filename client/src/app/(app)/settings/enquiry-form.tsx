export { EnquiryFormScreen as default } from '../../../features/enquiries/enquiry-form-screen.tsx';
