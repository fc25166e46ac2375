import type { Feature } from '../feature.ts';
import { invoiceScheduleRoute } from './invoice-schedule-route.ts';
import { assertPaymentsValid } from './payment-guards.ts';
import { billingSummaryRoute, cashReportRoute } from './summary-routes.ts';

export const paymentsFeature: Feature = {
  routes: [invoiceScheduleRoute, billingSummaryRoute, cashReportRoute],
  hooks: { payments: { guard: assertPaymentsValid } },
};
