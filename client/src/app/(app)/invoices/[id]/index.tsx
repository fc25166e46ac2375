export { InvoiceScreen as default } from '../../../../features/billing/invoice-screen.tsx';
