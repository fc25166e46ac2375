export { ConvertLeadScreen as default } from '../../../../features/events/new-event-form.tsx';
