import { foldText } from '@crm/domain/rules/search-text';

/** Texts that differ only in case, accents or spacing have the same key. */
export function toMatchKey(...texts: (string | null)[]): string {
  return texts
    .map((text) =>
      foldText(text ?? '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .join('\n');
}

/** Splits a comma-separated list, the compact form in which importers declare their aliases. */
export function splitAliases(text: string): string[] {
  return text.split(',').map((alias) => alias.trim());
}

/** Maps the match key of each value, and of each of its comma-separated aliases, to the value. */
export function indexChoices<Value extends string>(
  aliasesByValue: Record<Value, string>,
): Map<string, Value> {
  const entries = (Object.keys(aliasesByValue) as Value[]).flatMap((value) =>
    [value, ...splitAliases(aliasesByValue[value])].map(
      (alias) => [toMatchKey(alias), value] as const,
    ),
  );
  return new Map(entries);
}
