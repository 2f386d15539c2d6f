/** Jest runs no page. */
export const VIDEO_SCRIPT = '';
