export { ItemForm as default } from '../../../features/inventory/item-form.tsx';
