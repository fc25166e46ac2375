import type { AnyRecord } from './entity.ts';
import type { Reference } from './field.ts';
import { ENTITY_NAMES, type EntityName, getEntity, isEntityName } from './registry.ts';

/** A reference field and one entity that it can point at. */
export interface Relation {
  source: EntityName;
  fieldName: string;
  target: EntityName;
  kind: Reference['kind'];
  parentType: string | undefined;
}

function buildRelations(source: EntityName): Relation[] {
  return Object.entries(getEntity(source).fields).flatMap(([fieldName, { reference }]) => {
    if (!reference) return [];
    return reference.targets.map(({ entityName: target, parentType }) => {
      if (!isEntityName(target)) {
        throw new Error(`${source}.${fieldName} references the undeclared entity "${target}"`);
      }
      return { source, fieldName, target, kind: reference.kind, parentType };
    });
  });
}

const RELATIONS = ENTITY_NAMES.flatMap(buildRelations);

export function listRelationsFrom(source: EntityName): Relation[] {
  return RELATIONS.filter((relation) => relation.source === source);
}

export function listRelationsTo(target: EntityName, kind: Reference['kind']): Relation[] {
  return RELATIONS.filter((relation) => relation.target === target && relation.kind === kind);
}

/** Returns null when the field is empty or `record.parentType` selects another target. */
export function getReferencedId(relation: Relation, record: AnyRecord): string | null {
  if (relation.parentType !== undefined && relation.parentType !== record.parentType) return null;
  const id = record[relation.fieldName];
  return typeof id === 'string' ? id : null;
}
