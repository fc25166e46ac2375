import { MILLISECONDS_PER_HOUR } from '@crm/domain/rules/durations';
import type { Feature } from '../feature.ts';
import { definePeriodicJob } from '../periodic-job.ts';
import { accountRoutes } from './account-routes.ts';
import { deleteExpiredRows } from './delete-expired-rows.ts';
import { deviceRoutes } from './device-routes.ts';
import { forgotPasswordRoute, resetPasswordRoute } from './password-reset.ts';
import { refreshRoute, signOutRoute } from './session-routes.ts';
import { signInRoute } from './sign-in.ts';
import { signUpRoute } from './sign-up.ts';

export const accountsFeature: Feature = {
  routes: [
    signUpRoute,
    signInRoute,
    refreshRoute,
    signOutRoute,
    forgotPasswordRoute,
    resetPasswordRoute,
    ...accountRoutes,
    ...deviceRoutes,
  ],
  runJob: definePeriodicJob(MILLISECONDS_PER_HOUR, deleteExpiredRows),
};
