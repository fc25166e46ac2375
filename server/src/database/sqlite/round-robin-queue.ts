/** Takes one item from each key in turn, so a key with a long backlog does not delay the others. */
export class RoundRobinQueue<Item> {
  /** In the order of the keys' turns. No list is empty. */
  readonly #itemsByKey = new Map<string, Item[]>();

  get isEmpty(): boolean {
    return this.#itemsByKey.size === 0;
  }

  addItem(key: string, item: Item): void {
    const items = this.#itemsByKey.get(key);
    if (items) items.push(item);
    else this.#itemsByKey.set(key, [item]);
  }

  takeNext(): Item | undefined {
    const [firstEntry] = this.#itemsByKey;
    if (!firstEntry) return undefined;
    const [key, items] = firstEntry;
    this.#itemsByKey.delete(key);
    if (items.length > 1) this.#itemsByKey.set(key, items);
    return items.shift();
  }

  takeAll(): Item[] {
    const items = [...this.#itemsByKey.values()].flat();
    this.#itemsByKey.clear();
    return items;
  }
}
