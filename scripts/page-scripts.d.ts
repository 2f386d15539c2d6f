export function decoderScript(): string;
export function pageModules(): Map<string, string>;
