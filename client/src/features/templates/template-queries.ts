import { sumBy } from '@crm/domain/collections';
import type { TemplatePlan } from '@crm/domain/entities/template';
import { formatCount } from '@crm/domain/format/count';
import { joinDetails } from '@crm/domain/format/labels';
import { foldText } from '@crm/domain/rules/search-text';
import type { RecordOf } from '@crm/domain/schema/registry';
import type { Reader } from '@crm/domain/sql/reader';
import { STARTERS } from '@crm/domain/starters/index';
import { searchRecords } from '../../data/record-queries.ts';
import type { Option } from '../../ui/options.ts';

/** "3 days · 7 functions · 30 cues" */
export function describePlan(plan: TemplatePlan): string {
  const countByNoun = {
    day: plan.dayOffsets.length,
    function: plan.functions.length,
    cue: sumBy(plan.functions, ({ cues }) => cues.length),
    'checklist item': plan.checklist.length,
    service: plan.services.length,
    task: plan.tasks.length,
  };
  return joinDetails(
    ...Object.entries(countByNoun).map(([noun, count]) => count > 0 && formatCount(count, noun)),
  );
}

export function listTemplates(
  db: Reader,
  searchText: string,
  limit: number,
): Promise<RecordOf<'templates'>[]> {
  return searchRecords(db, { entityName: 'templates', searchText }, limit);
}

/** The workspace's own templates come before the starters. */
export async function searchTemplateOptions(
  db: Reader,
  searchText: string,
  limit: number,
): Promise<Option<string>[]> {
  const term = foldText(searchText.trim());
  const starters = STARTERS.filter(({ name }) => foldText(name).includes(term));
  return [...(await listTemplates(db, searchText, limit)), ...starters].map(
    ({ id, name, plan }) => ({
      value: id,
      label: name,
      description: describePlan(plan),
    }),
  );
}
