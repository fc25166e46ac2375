import type { Feature } from '../feature.ts';
import { mailRsvpLinksRoute } from './mail-links.ts';
import { rsvpPageRoutes } from './page-routes.ts';

export const rsvpFeature: Feature = { routes: [...rsvpPageRoutes, mailRsvpLinksRoute] };
