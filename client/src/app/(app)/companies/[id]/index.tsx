export { CompanyScreen as default } from '../../../../features/contacts/companies/company-screen.tsx';
