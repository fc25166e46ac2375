import type { Feature } from '../feature.ts';
import { refreshRoute, signOutRoute } from './session-routes.ts';
import { signInRoute } from './sign-in.ts';
import { signUpRoute } from './sign-up.ts';

export const accountsFeature: Feature = {
  routes: [signUpRoute, signInRoute, refreshRoute, signOutRoute],
};
