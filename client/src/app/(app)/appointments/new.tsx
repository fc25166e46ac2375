export { NewAppointmentScreen as default } from '../../../features/appointments/appointment-form.tsx';
