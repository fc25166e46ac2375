import { countAttendance } from '@crm/domain/queries/attendance';
import { listDailyUsage } from '@crm/domain/queries/availability';
import { listGuestInvitations } from '@crm/domain/queries/invitations';
import { listPayables } from '@crm/domain/queries/payables';
import { sumReceivables } from '@crm/domain/queries/receivables';
import { buildReport } from '@crm/domain/queries/report';
import { Copy } from '../../src/data/copy/copy.ts';
import { listDayAppointments } from '../../src/features/appointments/appointment-queries.ts';
import { listDoorGuests } from '../../src/features/check-in/door-queries.ts';
import { listChecklistItems } from '../../src/features/checklist/checklist-queries.ts';
import { listCompanyContacts, listContacts } from '../../src/features/contacts/contact-queries.ts';
import { listUpcomingEvents } from '../../src/features/events/event-queries.ts';
import { loadGuestOverview } from '../../src/features/guests/guest-overview.ts';
import { listGuests } from '../../src/features/guests/guest-queries.ts';
import {
  listStageLeads,
  listStageTotals,
  NO_PIPELINE_FILTER,
} from '../../src/features/leads/pipeline-queries.ts';
import { listReminders } from '../../src/features/reminders/reminder-queries.ts';
import { searchWorkspace } from '../../src/features/search/search-queries.ts';
import { countTasks, listTasks } from '../../src/features/tasks/task-queries.ts';
import { listPaidTotals } from '../../src/features/vendors/vendor-queries.ts';
import { createTestPorts } from '../support/test-ports.tsx';

const ID = '01900000-0000-7000-8000-000000000000';
const DATE = '2031-06-13';
const LIMIT = 50;
const DUE_FILTER = { status: 'open', dueBefore: `${DATE}T00:00:00.000Z` };
const GUEST_FILTER = { eventId: ID, functionId: null, rsvp: 'all', group: null, searchText: '' };
const DOOR_FILTER = { eventId: ID, functionId: ID, arrival: 'all', searchText: '' };
const REPORT_FILTER = { from: '2031-01-01', to: '2031-12-31', timeZone: 'UTC', ownerId: null };

/** The copy keeps no statistics, so an empty one has the same plans as a large one. */
async function listPlanSteps(runQuery, args) {
  const { sql: database } = createTestPorts(null);
  const copy = new Copy(database);
  await copy.open(ID);
  const querySpy = jest.spyOn(database, 'runQuery');
  await runQuery(copy.db, ...args);
  const plans = await Promise.all(
    querySpy.mock.calls.map(([{ sql, parameters }]) =>
      database.runQuery({ sql: `explain query plan ${sql}`, parameters }),
    ),
  );
  return plans.flat().map((step) => step.detail);
}

/** Building an automatic index scans the table too. */
const isScan = (step) => /^SCAN|AUTOMATIC/.test(step);
const isSort = (step) => step === 'USE TEMP B-TREE FOR ORDER BY';

test.each([
  ["a stage's leads", listStageLeads, { ...NO_PIPELINE_FILTER, stage: 'won' }],
  ["a member's open tasks", listTasks, { status: 'open', assigneeId: ID }],
  ['due tasks', listTasks, DUE_FILTER],
  ['all tasks', listTasks, {}],
  ["an event's tasks", listTasks, { parentId: ID }],
  ["a company's contacts", listCompanyContacts, ID],
  ["an event's guests", listGuests, GUEST_FILTER],
  ["a function's guests", listGuests, { ...GUEST_FILTER, functionId: ID }],
  ["a door's guests", listDoorGuests, DOOR_FILTER],
])('a page of %s is read in order from an index range', async (_name, listRows, filter) => {
  const steps = await listPlanSteps(listRows, [filter, LIMIT]);
  expect(steps.filter((step) => isScan(step) || isSort(step))).toEqual([]);
});

test.each([
  ['counting overdue tasks', countTasks, [DUE_FILTER]],
  ["listing a day's appointments", listDayAppointments, [DATE, LIMIT]],
  ['listing a checklist', listChecklistItems, [ID]],
  ["counting an event's guests", loadGuestOverview, [ID]],
  ["listing guests' invitations", listGuestInvitations, [[ID]]],
  ['counting arrivals', countAttendance, [DOOR_FILTER]],
  ['searching at a door', listDoorGuests, [{ ...DOOR_FILTER, searchText: 'mee' }, LIMIT]],
  ["listing an item's usage", listDailyUsage, [{ itemIds: [ID], fromDate: DATE }]],
  ["summing a vendor's expenses", listPaidTotals, [ID]],
])('%s scans nothing', async (_name, runQuery, args) => {
  const steps = await listPlanSteps(runQuery, args);
  expect(steps.filter(isScan)).toEqual([]);
});

// `reminders`, `balance` and `rates` are subqueries' results, not tables.
test.each([
  ['summing the stages', 'leads USING COVERING INDEX', listStageTotals, [NO_PIPELINE_FILTER]],
  ['listing contacts', 'contacts USING INDEX contacts_searchText', listContacts, ['', LIMIT]],
  [
    'searching every guest',
    'guests USING INDEX guests_searchText',
    searchWorkspace,
    [{ scope: 'guests', searchText: 'mee' }, LIMIT],
  ],
  ['listing reminders', 'reminders', listReminders, [ID, { recordIds: [ID], nowTimestamp: 0 }]],
  [
    'listing payables',
    '(line USING COVERING INDEX|balance)',
    listPayables,
    [{ dueBy: DATE }, LIMIT],
  ],
  ['listing upcoming events', 'events', listUpcomingEvents, [DATE, LIMIT]],
  ['summing receivables', '(events|rates)', sumReceivables, [null]],
  ["building a year's report", 'members', buildReport, [REPORT_FILTER]],
])('%s scans only %s', async (_name, expectedScanPattern, runQuery, args) => {
  const scans = (await listPlanSteps(runQuery, args)).filter(isScan);
  expect(scans.filter((step) => !step.match(`^SCAN ${expectedScanPattern}`))).toEqual([]);
});
