export { EditAllocationScreen as default } from '../../../../features/inventory/allocation-form.tsx';
