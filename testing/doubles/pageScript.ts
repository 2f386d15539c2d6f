/** Jest runs no page. */
export const SCRIPT = '';
