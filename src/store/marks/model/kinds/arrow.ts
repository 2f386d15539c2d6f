import { distance } from '../../../lib/geometry';
import type { ArrowMark } from '../mark';
import { lineKind } from './lines';

const BARB_ANGLE = Math.PI / 6.5;
const BARB_WIDTHS = 6;

export const arrow = lineKind<ArrowMark>((shaft, lineWidth) => {
  const [tail, tip] = [shaft[0]!, shaft[1]!];
  const length = Math.min(lineWidth * BARB_WIDTHS, distance(tail, tip) / 2);
  const back = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const barb = (angle: number) => ({
    x: tip.x + length * Math.cos(angle),
    y: tip.y + length * Math.sin(angle),
  });
  return [shaft, [tip, barb(back - BARB_ANGLE)], [tip, barb(back + BARB_ANGLE)]];
});
