import type { Feature } from '../feature.ts';
import { mergeContactsRoute } from './merge-contacts.ts';

export const contactsFeature: Feature = { routes: [mergeContactsRoute] };
