export const MAX_PAGES = 999;

export class SetFullError extends Error {
  constructor(wanted: number) {
    super(`An album holds at most ${MAX_PAGES} pages; this would make ${wanted}.`);
  }
}

/** A page that is there already keeps its place. Throws if they do not all fit. */
export function withPages(ids: string[], added: string[]): string[] {
  const all = [...new Set([...ids, ...added])];
  if (all.length > MAX_PAGES) {
    throw new SetFullError(all.length);
  }
  return all;
}

export type Direction = 'earlier' | 'later';

/** Each chosen page passes one that is shown and not chosen, if there is one that way. */
export function withPagesMoved(
  ids: string[],
  chosen: ReadonlySet<string>,
  direction: Direction,
  shown: ReadonlySet<string>,
): string[] {
  const turned = (list: string[]) => (direction === 'later' ? list.reverse() : list);
  const order = turned(ids.filter(id => shown.has(id)));
  for (let i = 1; i < order.length; i++) {
    if (chosen.has(order[i]!) && !chosen.has(order[i - 1]!)) {
      [order[i - 1], order[i]] = [order[i]!, order[i - 1]!];
    }
  }
  const moved = turned(order);
  let next = 0;
  return ids.map(id => (shown.has(id) ? moved[next++]! : id));
}
