import { record, type History } from './history';
import { eraseMarks, putMark, TEXT_SIZES, type Ink, type MarkEdit, type TextMark } from './mark';

/** The marks on one picture. */
export interface Markup {
  history: History;
  /** Text that is being typed. It enters the history, as one step, when typing ends. */
  typing: TextMark | null;
}

/** The history once any typing has ended. */
export const settle = ({ history, typing }: Markup) =>
  typing ? record(history, putMark(history.present, typing)) : history;

export const atRest = (history: History): Markup => ({ history, typing: null });

export function withEdit(markup: Markup, edit: MarkEdit): Markup {
  const history = settle(markup);
  if (edit.kind === 'type') {
    return { history, typing: edit.mark };
  }
  const marks =
    edit.kind === 'put'
      ? putMark(history.present, edit.mark)
      : eraseMarks(history.present, edit.ids);
  return atRest(record(history, marks));
}

/** A new colour or width restyles the text being typed; a new tool ends it. */
export function withInk(markup: Markup, change: Partial<Ink>): Markup {
  const { history, typing } = markup;
  if (!typing || (change.tool && change.tool !== 'text')) {
    return atRest(settle(markup));
  }
  const { color = typing.color, width = typing.width } = change;
  const size = (typing.size * TEXT_SIZES[width]) / TEXT_SIZES[typing.width];
  return { history, typing: { ...typing, color, width, size } };
}
