import { IMPORT_FIELD_LABELS } from '../api/imports.ts';
import { foldText } from './search-text.ts';

/**
 * Maps each function's id to its column header in a guest import or export. A title that a field
 * or an earlier function already uses gets a number, as in "Lunch (2)".
 */
export function buildFunctionHeaders(
  functions: readonly { id: string; title: string }[],
): Record<string, string> {
  const usedHeaders = new Set(Object.values(IMPORT_FIELD_LABELS.guests).map(foldText));
  const headerById: Record<string, string> = {};
  for (const { id, title } of functions) {
    let header = title;
    for (let suffix = 2; usedHeaders.has(foldText(header)); suffix++) {
      header = `${title} (${suffix})`;
    }
    usedHeaders.add(foldText(header));
    headerById[id] = header;
  }
  return headerById;
}
