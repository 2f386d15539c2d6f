/** Asks the preview's own server, whose answers need no checking. */
export const askPreview = async <T>(what: string) =>
  (await (await fetch(`/preview/${what}`)).json()) as T;
