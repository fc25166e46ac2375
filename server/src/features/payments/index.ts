import type { Feature } from '../feature.ts';
import { addServicesRoute } from './add-services-route.ts';
import { applyCreditOnIssue, applyCreditRoute } from './apply-credit.ts';
import { invoiceScheduleRoute } from './invoice-schedule-route.ts';
import { assertNoRefundOrphaned, assertPaymentsValid } from './payment-guards.ts';
import { billingSummaryRoute, cashReportRoute } from './summary-routes.ts';

export const paymentsFeature: Feature = {
  routes: [
    invoiceScheduleRoute,
    addServicesRoute,
    applyCreditRoute,
    billingSummaryRoute,
    cashReportRoute,
  ],
  hooks: {
    invoices: { afterSave: applyCreditOnIssue },
    payments: { guard: assertPaymentsValid, afterDelete: assertNoRefundOrphaned },
  },
};
