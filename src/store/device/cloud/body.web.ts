import { blobAt } from '../privateFiles.web';
import type { StageBody } from './Api';

export const stageBody: StageBody = async ({ file, wrapping }) => ({
  data: new Blob([wrapping?.head ?? '', await blobAt(file.path), wrapping?.tail ?? '']),
  async release() {},
});
