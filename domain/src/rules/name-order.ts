const collator = new Intl.Collator(undefined, { numeric: true });

/** Compares numbers by value, so that "Table 2" sorts before "Table 10". */
export function compareNames(left: { name: string }, right: { name: string }): number {
  return collator.compare(left.name, right.name);
}
