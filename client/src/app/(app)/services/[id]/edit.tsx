export { EditServiceScreen as default } from '../../../../features/services/service-form.tsx';
