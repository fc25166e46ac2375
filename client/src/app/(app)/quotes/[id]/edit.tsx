export { EditQuoteScreen as default } from '../../../../features/billing/quote-form.tsx';
