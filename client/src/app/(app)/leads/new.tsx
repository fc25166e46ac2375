export { LeadForm as default } from '../../../features/leads/lead-form.tsx';
