import { attachmentsTab } from '../attachments/attachments-tab.tsx';
import { checklistTab } from '../checklist/checklist-tab.tsx';
import { expensesTab } from '../expenses/expenses-tab.tsx';
import { guestsTab } from '../guests/guests-tab.tsx';
import { inventoryTab } from '../inventory/inventory-tab.tsx';
import { billingTab } from '../payments/billing-tab.tsx';
import { scheduleTab } from '../schedule/schedule-tab.tsx';
import { serviceLinesTab } from '../service-lines/service-lines-tab.tsx';
import { tasksTab } from '../tasks/tasks-tab.tsx';
import type { EventTab } from './event-tab.ts';

/** In display order. The first is the default. */
export const EVENT_TABS: [EventTab, ...EventTab[]] = [
  scheduleTab,
  checklistTab,
  guestsTab,
  serviceLinesTab,
  expensesTab,
  billingTab,
  inventoryTab,
  tasksTab,
  attachmentsTab,
];
