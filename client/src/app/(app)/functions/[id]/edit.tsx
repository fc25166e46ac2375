export { EditFunctionScreen as default } from '../../../../features/schedule/function-form.tsx';
