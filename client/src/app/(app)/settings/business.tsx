export { BusinessScreen as default } from '../../../features/billing/business-screen.tsx';
