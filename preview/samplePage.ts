import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import { readFileSync } from 'node:fs';

export const PAGE_SIZE = { width: 1920, height: 1080 };

const INK = '#1d2233';
const PIVOT = { x: 1370, y: 300 };
const STRING = 470;
const SWING = 0.42;

const QUESTIONS = [
  '1.  Time ten full swings with a stopwatch.',
  '2.  Divide by ten to find the period, T.',
  '3.  Halve the length. What happens to T?',
];

const TABLE = [
  ['Length (cm)', '10 swings (s)', 'T (s)'],
  ['100', '20.1', '2.01'],
  ['50', '14.2', ''],
  ['25', '', ''],
];

/** Returns a function that draws a worksheet on a desk, its pendulum at `phase` (0–1) of a swing. */
export function samplePage(kit: CanvasKit) {
  const face = (name: string) =>
    kit.Typeface.MakeTypefaceFromData(
      new Uint8Array(readFileSync(require.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`))).buffer,
    );
  const title = new kit.Font(face('DejaVuSerif-Bold'), 72);
  const body = new kit.Font(face('DejaVuSerif'), 36);
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  const ink = (color: string, lineWidth = 0) => {
    paint.setColor(kit.parseColorString(color));
    paint.setStrokeWidth(lineWidth);
    return paint;
  };

  function drawTable(canvas: Canvas) {
    const [left, top, width, height] = [270, 560, 285, 90];
    TABLE.forEach((row, y) =>
      row.forEach((cell, x) =>
        canvas.drawText(cell, left + x * width + 20, top + y * height + 58, ink(INK), body),
      ),
    );
    for (let y = 0; y <= 4; y++) {
      canvas.drawLine(left, top + y * height, left + 3 * width, top + y * height, ink(INK, 2));
    }
    for (let x = 0; x <= 3; x++) {
      canvas.drawLine(left + x * width, top, left + x * width, top + 4 * height, ink(INK, 2));
    }
  }

  function drawPendulum(canvas: Canvas, phase: number) {
    const angle = SWING * Math.sin(2 * Math.PI * phase);
    const x = PIVOT.x + STRING * Math.sin(angle);
    const y = PIVOT.y + STRING * Math.cos(angle);
    canvas.drawLine(PIVOT.x, PIVOT.y, PIVOT.x, PIVOT.y + STRING + 70, ink('#c9c6bb', 3));
    canvas.drawLine(PIVOT.x - 130, PIVOT.y, PIVOT.x + 130, PIVOT.y, ink(INK, 12));
    canvas.drawLine(PIVOT.x, PIVOT.y, x, y, ink(INK, 4));
    canvas.drawCircle(x, y, 44, ink('#b9822b'));
  }

  return (canvas: Canvas, phase: number) => {
    canvas.clear(kit.parseColorString('#8a6a4a'));
    canvas.rotate(-0.7, 960, 540);
    canvas.drawRect(kit.XYWHRect(188, 58, 1560, 980), ink('#6b5138'));
    canvas.drawRect(kit.XYWHRect(180, 48, 1560, 980), ink('#faf8f1'));
    canvas.drawText('The pendulum', 270, 200, ink(INK), title);
    canvas.drawText('Name: ______________', 1220, 195, ink(INK), body);
    QUESTIONS.forEach((line, i) => canvas.drawText(line, 270, 320 + 75 * i, ink(INK), body));
    drawTable(canvas);
    drawPendulum(canvas, phase);
  };
}
