export const VIDEO_MODULE: string;
export function videoModuleSource(): string;
