// Draws the app icon, a camera on an arm over a page, into both native projects.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { drawToBytes, loadCanvasKit } from '../preview/canvasKit';
import { light } from '../src/theme/colors';
import { program } from '../testing/programs';

/** Shapes on a 108-unit square, Android's grid for adaptive icons; the middle 66 always show. */
const SHAPES = [
  { color: light.signal, path: 'M44,47 L52,47 L62,68 L34,68 Z' },
  { color: light.onStrip, path: 'M39,32 H75 V76 H33 V71 H70 V37 H57 V44 H39 Z' },
];

const RES = 'android/app/src/main/res';
const IOS_ICON = 'ios/DocCam/Images.xcassets/AppIcon.appiconset/icon.png';

const vector = (
  paths: string[],
) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
${paths.join('\n')}
</vector>
`;

const asXml = ({ color, path }: (typeof SHAPES)[number]) =>
  `    <path android:fillColor="${color}" android:pathData="${path}" />`;

writeFileSync(`${RES}/drawable/ic_launcher_foreground.xml`, vector(SHAPES.map(asXml)));

void loadCanvasKit().then(kit => {
  const png = drawToBytes(kit, { width: 1024, height: 1024, format: 'PNG' }, canvas => {
    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    canvas.clear(kit.parseColorString(light.strip));
    canvas.scale(1024 / 72, 1024 / 72);
    canvas.translate(-18, -18);
    for (const { color, path } of SHAPES) {
      paint.setColor(kit.parseColorString(color));
      canvas.drawPath(kit.Path.MakeFromSVGString(path)!, paint);
    }
  });
  // The App Store refuses an icon that has an alpha channel.
  const toOpaque = '-v error -y -i - -pix_fmt rgb24'.split(' ');
  execFileSync(program('ffmpeg'), [...toOpaque, IOS_ICON], { input: png });
});
