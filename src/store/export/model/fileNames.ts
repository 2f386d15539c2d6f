const safeName = (title: string) =>
  title
    .replace(/:/g, '.')
    .replace(/[/\\*?"<>|#%\p{Cc}\p{Cs}]/gu, '_')
    .replace(/^[. ]+|[. ]+$/g, '') || 'Photo';

/** Each name in a form that is never a path, and distinct even where case is ignored. */
export function safeFileNames(names: string[]): string[] {
  const copies = new Map<string, number>();
  return names.map(wanted => {
    const dot = wanted.lastIndexOf('.');
    const [base, extension] = [safeName(wanted.slice(0, dot)), wanted.slice(dot)];
    const first = (base + extension).toLowerCase();
    let name = base + extension;
    while (copies.has(name.toLowerCase())) {
      const copy = copies.get(first)! + 1;
      copies.set(first, copy);
      name = `${base} (${copy})${extension}`;
    }
    copies.set(name.toLowerCase(), 1);
    return name;
  });
}
