export { ServiceForm as default } from '../../../features/services/service-form.tsx';
