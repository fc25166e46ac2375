export { BusinessScreen as default } from '../../../features/billing/business/business-screen.tsx';
