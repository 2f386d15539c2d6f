const safeName = (title: string) =>
  title
    .replace(/:/g, '.')
    .replace(/[/\\*?"<>|#%\p{Cc}\p{Cs}]/gu, '_')
    .replace(/^[. ]+|[. ]+$/g, '') || 'Photo';

/** A file name for each title: never a path, and distinct even where case is ignored. */
export function fileNamesFor(titles: string[]): string[] {
  const copies = new Map<string, number>();
  return titles.map(title => {
    const base = safeName(title);
    let name = base;
    while (copies.has(name.toLowerCase())) {
      const copy = copies.get(base.toLowerCase())! + 1;
      copies.set(base.toLowerCase(), copy);
      name = `${base} (${copy})`;
    }
    copies.set(name.toLowerCase(), 1);
    return `${name}.jpg`;
  });
}
