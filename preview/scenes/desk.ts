import type { Brush } from './brush';
import { seeded } from './random';

export interface Desk {
  colour: string;
  texture?: 'wood' | 'speckle' | 'tiles' | 'plain';
  /** The desk ends within the frame, and the floor shows. */
  edge?: boolean;
  seed?: number;
}

export function drawDesk(brush: Brush, { colour, texture = 'wood', edge, seed = 0 }: Desk) {
  const random = seeded(seed);
  const { between } = random;
  const shade = (alpha: number) => ({
    colour: random.pick(['#1c1006', '#1c1006', '#fff3e0']),
    alpha,
  });
  brush.fill({ colour });
  brush.at({ x: 0.5, y: 0.5 }, random.pick([0, 90]) + between(-15, 15), () => {
    if (texture === 'wood') {
      for (let i = 0; i < 260; i++) {
        const [x, y] = [between(-1100, 1100), between(-1100, 1100)];
        brush.oval(x, y, between(150, 900), between(1, 9), shade(between(0.02, 0.09)));
      }
    } else if (texture === 'speckle') {
      for (let i = 0; i < 5000; i++) {
        const [x, y] = [between(-1050, 1050), between(-1050, 1050)];
        brush.rect(x, y, between(2, 7), between(2, 7), shade(between(0.1, 0.4)));
      }
    } else if (texture === 'tiles') {
      const tile = between(70, 260);
      for (let x = -1100; x < 1100; x += tile) {
        for (let y = -1100; y < 1100; y += tile) {
          brush.rect(x, y, tile, tile, shade(between(0, 0.25)));
          brush.rect(x, y, tile, tile, { colour: '#4a4640', line: 4 });
        }
      }
    }
  });
  if (edge) {
    const [x, y, degrees] = random.pick([
      [0.5, 0.95, 0],
      [0.5, 0.05, 180],
      [0.07, 0.5, 90],
      [0.93, 0.5, 270],
    ] as const);
    brush.at({ x, y }, degrees + between(-6, 6), () =>
      brush.rect(-2000, 0, 4000, 900, { colour: random.pick(['#23211f', '#4d5560', '#a9a59b']) }),
    );
  }
}
