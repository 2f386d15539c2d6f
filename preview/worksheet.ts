import type { Rect } from '../src/store/lib/geometry';
import type { Brush } from './scenes/brush';
import { seeded } from './scenes/random';
import { A4, type Sheet } from './scenes/sheet';

const [PRINT, PENCIL, RED] = ['#22252e', '#85858b', '#d3232e'];

const QUESTIONS = [
  ['1.  What warms the lake?', 'the sun', 'sunshine', 'heat from the sun'],
  ['2.  What does the water turn into?', 'vapour', 'a gas', 'water vapour'],
  ['3.  Where does it go next?', 'into clouds', 'up, then it rains', 'the sky'],
] as const;

/** The one word that stands by itself, so that a mark on it can be told from a mark beside it. */
export const WORD = 'Evaporation';

const onPage = (x: number, y: number, width: number, height: number): Rect => ({
  x: x / A4.width,
  y: y / A4.height,
  width: width / A4.width,
  height: height / A4.height,
});

/** Where things are, 0–1 on the page. Nothing else is in each box. */
export const PLACES = {
  name: onPage(38, 13, 70, 12),
  pencil: onPage(27, 69, 100, 10),
  redInk: onPage(158, 62, 26, 22),
  /** Sky above, grass below. */
  picture: onPage(20, 180, 80, 56),
  word: onPage(120, 202, 48, 9),
  blank: onPage(20, 250, 170, 30),
};

function drawPicture(brush: Brush) {
  brush.rect(20, 180, 80, 56, { colour: '#7fb2e3' });
  brush.rect(20, 216, 80, 20, { colour: '#4c8a43' });
  brush.oval(54, 225, 22, 6, { colour: '#2b5fa8' });
  brush.oval(87, 192, 7, 7, { colour: '#f4cf45' });
  brush.oval(42, 193, 12, 4.5, { colour: '#f4f6f8' });
}

/** A pupil's copy. `answers` chooses what is written in pencil; copies that share it differ only in the name. */
export function worksheet(name: string, answers = 0): Sheet {
  const random = seeded(answers);
  return {
    more(brush) {
      brush.text('Name:', 20, 22, 5, 'print', PRINT);
      brush.text(name, 40, 22, 7.5, 'hand', PENCIL);
      brush.text('The water cycle', 20, 44, 10, 'bold', PRINT);
      QUESTIONS.forEach(([question, ...written], i) => {
        const y = 63 + 36 * i;
        brush.text(question, 20, y, 5.5, 'print', PRINT);
        brush.text(random.pick(written), 28, y + 14, 7.5, 'hand', PENCIL);
        brush.line(27, y + 18, 150, y + 18, { colour: PRINT, line: 0.3 });
      });
      brush.line(162, 74, 168, 81, { colour: RED, line: 1.2 });
      brush.line(168, 81, 181, 65, { colour: RED, line: 1.2 });
      brush.text('Well done!', 150, 168, 7.5, 'hand', RED);
      drawPicture(brush);
      brush.text(WORD, 120, 209, 7, 'bold', PRINT);
    },
  };
}
