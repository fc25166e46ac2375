export { EditItemScreen as default } from '../../../../features/inventory/item-form.tsx';
