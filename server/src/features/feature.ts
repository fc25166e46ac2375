import type { Route } from '../http/route.ts';
import type { Hooks } from '../records/hooks.ts';
import type { Services } from '../services.ts';

export interface Feature {
  routes?: Route[];
  hooks?: Hooks;
  /** Background work. It starts with the server and must resolve once `shutdownSignal` aborts. */
  runJob?: (services: Services) => Promise<void>;
}
