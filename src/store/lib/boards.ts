/**
 * Live View has three boards: the camera's, a page that is brought up, and the pinned page. The
 * fourth is for a photo or a comparison that is opened from Gallery.
 */
export const BOARDS = ['live', 'page', 'pinned', 'gallery'] as const;

export type BoardName = (typeof BOARDS)[number];

export const forEachBoard = <T>(make: (board: BoardName) => T) =>
  Object.fromEntries(BOARDS.map(board => [board, make(board)])) as Record<BoardName, T>;
