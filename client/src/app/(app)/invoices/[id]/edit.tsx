export { InvoiceFormScreen as default } from '../../../../features/billing/invoice-form.tsx';
