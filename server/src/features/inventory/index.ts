import type { Feature } from '../feature.ts';
import {
  assertAllocationsFit,
  assertNewDatesFit,
  assertRestoredEventsFit,
} from './event-guards.ts';
import { assertReducedStockSuffices } from './stock-guard.ts';

export const inventoryFeature: Feature = {
  hooks: {
    'inventory-allocations': { guard: assertAllocationsFit },
    'inventory-items': { guard: assertReducedStockSuffices },
    'event-days': { guard: assertNewDatesFit },
    events: { guard: assertRestoredEventsFit },
  },
};
