export { NewFunctionScreen as default } from '../../../features/schedule/function-form.tsx';
