export { ServiceLineFormScreen as default } from '../../../features/service-lines/service-line-form.tsx';
