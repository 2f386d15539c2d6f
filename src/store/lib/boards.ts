/**
 * The pictures that can be cleaned and marked: the camera's, a page of the lesson that has been
 * brought up in Live View, and the copy of a photo in Gallery.
 */
export const BOARDS = ['live', 'page', 'copy'] as const;

export type BoardName = (typeof BOARDS)[number];

export const forEachBoard = <T>(make: (board: BoardName) => T) =>
  Object.fromEntries(BOARDS.map(board => [board, make(board)])) as Record<BoardName, T>;
