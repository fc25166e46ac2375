export { NewAllocationScreen as default } from '../../../features/inventory/allocation-form.tsx';
