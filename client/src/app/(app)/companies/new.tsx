export { CompanyForm as default } from '../../../features/contacts/companies/company-form.tsx';
