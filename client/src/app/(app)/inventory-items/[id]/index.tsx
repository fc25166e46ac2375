export { ItemScreen as default } from '../../../../features/inventory/item-screen.tsx';
