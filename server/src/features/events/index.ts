import { listCurrentRecords } from '../../records/hooks.ts';
import type { Feature } from '../feature.ts';
import { fillCatalogDefaults } from './catalog-defaults.ts';
import { fillChecklistOrder } from './checklist-order.ts';
import { assertCurrencyUnlocked } from './currency-guard.ts';
import { assertDatesUnique, updateEventRanges } from './day-rules.ts';
import { setEventDaysRoute } from './set-days.ts';

export const eventsFeature: Feature = {
  routes: [setEventDaysRoute],
  hooks: {
    events: { guard: assertCurrencyUnlocked },
    'event-days': {
      afterSave: (transaction, changes) =>
        updateEventRanges(transaction, listCurrentRecords(changes)),
      afterDelete: updateEventRanges,
      guard: (transaction, changes) => assertDatesUnique(transaction, listCurrentRecords(changes)),
    },
    'event-services': { fillDefaults: fillCatalogDefaults },
    'checklist-items': { fillDefaults: fillChecklistOrder },
  },
};
