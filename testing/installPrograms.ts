import { gstreamerPython, program } from './programs';

/** Before any test starts: two that each installed a package would collide, and run out of time. */
export default function installPrograms(): void {
  (['ffmpeg', 'pdftoppm', 'qpdf'] as const).forEach(program);
  gstreamerPython();
}
