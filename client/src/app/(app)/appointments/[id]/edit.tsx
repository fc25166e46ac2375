export { EditAppointmentScreen as default } from '../../../../features/appointments/appointment-form.tsx';
