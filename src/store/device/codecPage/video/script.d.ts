/** `main.page.ts` and all that it imports, as one script. Each bundler's config provides it. */
declare module 'virtual:video-script' {
  export const VIDEO_SCRIPT: string;
}
