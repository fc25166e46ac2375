import type { Feature } from '../feature.ts';
import { createFromTemplateRoute } from './create-from-template.ts';
import { saveTemplateRoute } from './save-template.ts';

export const templatesFeature: Feature = { routes: [saveTemplateRoute, createFromTemplateRoute] };
