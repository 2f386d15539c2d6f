import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { gstreamerPython } from './programs';

export const RTSP_LOGIN = { user: 'teacher', password: 'chalk' };

export interface RtspServer {
  port: number;
  /** Kills it, as a power cut would. */
  close(): Promise<void>;
}

/**
 * GStreamer's RTSP server, with H.264 at /live and JPEG at /jpeg: 640 × 360, ten frames and one key
 * frame a second. The left quarter is pure red; in the rest a white ball wanders over pure blue.
 */
export async function serveRtsp(
  options: { port?: number; auth?: 'basic' | 'digest'; user?: string; password?: string } = {},
): Promise<RtspServer> {
  const args = Object.entries({ ...RTSP_LOGIN, ...options })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `--${name}=${value}`);
  const child = spawn(gstreamerPython(), [path.join(__dirname, 'rtspServer.py'), ...args]);
  const ended = once(child, 'close');
  let log = '';
  child.stderr.on('data', text => (log += text));
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.once('data', text => resolve(String(text)));
    ended.then(() => reject(new Error(`The RTSP server did not start: ${log}`)), reject);
  });
  return {
    port: Number(/:(\d+)\//.exec(address)![1]),
    async close() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}
