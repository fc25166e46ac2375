export { QuoteScreen as default } from '../../../../features/billing/quote-screen.tsx';
