import { buildApp, buildFolder } from '../../preview/build';

export const OUT_DIR = buildFolder('e2e');

export default () => buildApp(OUT_DIR);
