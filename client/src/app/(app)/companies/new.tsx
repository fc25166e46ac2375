export { CompanyForm as default } from '../../../features/contacts/company-form.tsx';
