import { IMPORT_FIELD_LABELS } from '@crm/domain/api/imports';
import { getFieldLabel } from '@crm/domain/format/field-labels';
import type { EntityName } from '@crm/domain/schema/registry';

type Labels = Partial<Record<string, string>>;

const IMPORT_LABELS_BY_ENTITY: Partial<Record<EntityName, Labels>> = IMPORT_FIELD_LABELS;

/** An importable field takes the importer's label, so that the file imports again. */
export function getFieldHeader(entityName: EntityName, fieldName: string): string {
  return IMPORT_LABELS_BY_ENTITY[entityName]?.[fieldName] ?? getFieldLabel(fieldName);
}
