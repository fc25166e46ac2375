import type { Feature } from '../feature.ts';
import { clientRoutes } from './client-routes.ts';
import { deliveryRoutes } from './delivery-routes.ts';
import { fillDocumentDefaults, fillQuoteDefaults } from './document-defaults.ts';
import { assertDocumentChangesValid, assertDocumentsIssued } from './document-guards.ts';
import { invoiceNumberingRoutes } from './invoice-numbering.ts';
import { invoiceRoutes } from './invoice-routes.ts';
import { assertLeadCurrencyUnlocked, moveQuotesToEvents } from './lead-quotes.ts';
import { quoteRoutes } from './quote-routes.ts';

export const billingFeature: Feature = {
  routes: [
    ...quoteRoutes,
    ...invoiceRoutes,
    ...invoiceNumberingRoutes,
    ...deliveryRoutes,
    ...clientRoutes,
  ],
  hooks: {
    leads: { guard: assertLeadCurrencyUnlocked },
    events: { afterSave: moveQuotesToEvents },
    quotes: {
      fillDefaults: fillQuoteDefaults,
      guard: (transaction, changes) => assertDocumentChangesValid(transaction, 'quotes', changes),
      assertShareable: assertDocumentsIssued,
    },
    invoices: {
      fillDefaults: fillDocumentDefaults,
      guard: (transaction, changes) => assertDocumentChangesValid(transaction, 'invoices', changes),
      assertShareable: assertDocumentsIssued,
    },
  },
};
