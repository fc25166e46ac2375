export { EditCompanyScreen as default } from '../../../../features/contacts/company-form.tsx';
