export { NewEventForm as default } from '../../../features/events/new-event-form.tsx';
