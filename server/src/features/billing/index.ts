import type { Feature } from '../feature.ts';
import { fillDocumentCurrency, fillQuoteDefaults } from './document-defaults.ts';

export const billingFeature: Feature = {
  hooks: {
    quotes: { fillDefaults: fillQuoteDefaults },
    invoices: { fillDefaults: fillDocumentCurrency },
  },
};
