import { entities } from '../entities/index.ts';
import type { Entity, SystemFields, Values } from './entity.ts';
import type { ColumnType } from './field.ts';

export type EntityName = keyof typeof entities;
export type ValuesOf<Name extends EntityName> = Values<(typeof entities)[Name]['fields']>;

/** The Kysely schema that the server and the device's copy share: one table per entity. */
export type EntityTables = { [Name in EntityName]: SystemFields & ValuesOf<Name> };
export type RecordOf<Name extends EntityName> = EntityTables[Name];

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];

export interface Column {
  name: string;
  type: ColumnType;
  isNullable: boolean;
}

const SYSTEM_COLUMNS: Column[] = [
  { name: 'id', type: 'text', isNullable: false },
  { name: 'workspaceId', type: 'text', isNullable: false },
  { name: 'createdBy', type: 'text', isNullable: true },
  { name: 'createdAt', type: 'text', isNullable: false },
  { name: 'updatedAt', type: 'text', isNullable: false },
];

export function isEntityName(name: string): name is EntityName {
  return Object.hasOwn(entities, name);
}

export function getEntity(entityName: EntityName): Entity {
  return entities[entityName];
}

function buildColumns(entityName: EntityName): Column[] {
  const fieldColumns = Object.entries(getEntity(entityName).fields).map(([name, field]) => ({
    name,
    type: field.columnType,
    isNullable: field.isOptional === true,
  }));
  return [...SYSTEM_COLUMNS, ...fieldColumns];
}

const COLUMNS_BY_ENTITY = new Map(ENTITY_NAMES.map((name) => [name, buildColumns(name)]));

export function listColumns(entityName: EntityName): readonly Column[] {
  return COLUMNS_BY_ENTITY.get(entityName) ?? [];
}
