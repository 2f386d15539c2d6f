import type * as Native from './body';

export const stageBody: typeof Native.stageBody = async bytes => ({
  data: bytes,
  async release() {},
});
