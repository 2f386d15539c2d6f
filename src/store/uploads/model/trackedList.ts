/**
 * An immutable list of plain data, in which an item is found, replaced and counted without a pass
 * over the others. It is a tree: a change copies one path, and what is known of the rest still holds.
 */
export interface TrackedList<T extends Item> {
  /** In order, each once. It stays the same array while items are only replaced. */
  ids: string[];
  root: Part<T>;
}

type Item = { id: string };

/** Each of a branch's parts but the last holds `span` items. */
type Part<T> = { items: T[] } | { parts: Part<T>[]; span: number };

const WIDTH = 16;

function partOf<T>(items: T[]): Part<T> {
  if (items.length <= WIDTH) {
    return { items };
  }
  let span = WIDTH;
  while (span * WIDTH < items.length) {
    span *= WIDTH;
  }
  const parts = Array.from({ length: Math.ceil(items.length / span) }, (_, i) =>
    partOf(items.slice(i * span, (i + 1) * span)),
  );
  return { parts, span };
}

const positionsByIds = new WeakMap<string[], Map<string, number>>();

function positionsOf(ids: string[]): Map<string, number> {
  const positions = positionsByIds.get(ids) ?? new Map<string, number>();
  if (positions.size < ids.length) {
    ids.forEach((id, position) => positions.set(id, position));
    positionsByIds.set(ids, positions);
  }
  return positions;
}

/** Of items with one id, the last is kept. */
export function listOf<T extends Item>(items: T[]): TrackedList<T> {
  const ids = items.map(item => item.id);
  const positions = positionsOf(ids);
  return positions.size === ids.length
    ? { ids, root: partOf(items.slice()) }
    : listOf(items.filter((item, position) => positions.get(item.id) === position));
}

export function itemAt<T extends Item>({ root }: TrackedList<T>, position: number): T | undefined {
  let part: Part<T> | undefined = root;
  while (part && 'parts' in part) {
    const span: number = part.span;
    part = part.parts[Math.floor(position / span)];
    position %= span;
  }
  return part?.items[position];
}

export const itemWithId = <T extends Item>(list: TrackedList<T>, id: string) =>
  itemAt(list, positionsOf(list.ids).get(id) ?? -1);

function replaced<T>(part: Part<T>, position: number, item: T): Part<T> {
  if ('items' in part) {
    const items = part.items.slice();
    items[position] = item;
    return { items };
  }
  const { span } = part;
  const parts = part.parts.slice();
  const i = Math.floor(position / span);
  parts[i] = replaced(parts[i]!, position % span, item);
  return { parts, span };
}

/** Each item takes the place of the one with its id, if there is one. */
export function withReplaced<T extends Item>(list: TrackedList<T>, items: T[]): TrackedList<T> {
  const positions = positionsOf(list.ids);
  const root = items.reduce((part, item) => {
    const position = positions.get(item.id);
    return position === undefined ? part : replaced(part, position, item);
  }, list.root);
  return root === list.root ? list : { ids: list.ids, root };
}

/** Its items in order, leaving out those that `known` is seen to hold in the same place. */
export function itemsOf<T extends Item>(list: TrackedList<T>, known?: TrackedList<T>): T[] {
  const found: T[] = [];
  const collect = (part: Part<T>, other?: Part<T>) => {
    if ('items' in part) {
      const others = other && 'items' in other ? other.items : [];
      part.items.forEach((item, i) => item !== others[i] && found.push(item));
    } else {
      const others = other && 'parts' in other ? other.parts : [];
      part.parts.forEach((inner, i) => inner !== others[i] && collect(inner, others[i]));
    }
  };
  if (list !== known) {
    collect(list.root, known?.root);
  }
  return found;
}

/** Adds up what the items of any list count for, and remembers the total of each part. */
export class Counter<T extends Item> {
  private readonly totals = new WeakMap<Part<T>, number>();

  constructor(private readonly worth: (item: T) => number | boolean) {}

  /** Of the items before a position, or of all. */
  total({ root }: TrackedList<T>, before = Infinity): number {
    return before === Infinity ? this.totalOf(root) : this.totalBefore(root, before);
  }

  /** Of the nth item that counts, from 0. Infinity if there are too few. */
  position({ root }: TrackedList<T>, nth = 0): number {
    if (nth >= this.totalOf(root)) {
      return Infinity;
    }
    let [part, start] = [root, 0];
    while ('parts' in part) {
      const i = part.parts.findIndex(inner => (nth -= this.totalOf(inner)) < 0);
      start += i * part.span;
      part = part.parts[i]!;
      nth += this.totalOf(part);
    }
    return start + part.items.findIndex(item => (nth -= +this.worth(item)) < 0);
  }

  private totalOf(part: Part<T>): number {
    let total = this.totals.get(part);
    if (total === undefined) {
      total =
        'items' in part
          ? part.items.reduce((sum, item) => sum + +this.worth(item), 0)
          : part.parts.reduce((sum, inner) => sum + this.totalOf(inner), 0);
      this.totals.set(part, total);
    }
    return total;
  }

  private totalBefore(part: Part<T>, position: number): number {
    if ('items' in part) {
      return this.totalOf({ items: part.items.slice(0, position) });
    }
    const { parts, span } = part;
    const i = Math.floor(position / span);
    const whole = this.totalOf({ parts: parts.slice(0, i), span });
    return parts[i] ? whole + this.totalBefore(parts[i], position % span) : whole;
  }
}
