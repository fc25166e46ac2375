export { ContactForm as default } from '../../../features/contacts/contact-form.tsx';
