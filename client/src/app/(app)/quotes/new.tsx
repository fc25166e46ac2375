export { NewQuoteScreen as default } from '../../../features/billing/quote-form.tsx';
