import type { ListerJobs } from './workers/lister.web';
import { Thread } from './workers/Thread.web';

/**
 * Chromium opens a handle for each name, and keeps it until the next full collection. Closing
 * 60,000 with the page holds up the next one for over a second, so they end with a worker.
 */
export function listFolder(folder: string): Promise<string[]> {
  const lister = new Thread<ListerJobs>(
    'file lister',
    () => new Worker(new URL('./workers/lister.web.ts', import.meta.url), { type: 'module' }),
  );
  const { worker } = lister.start();
  return lister.run('list', folder).finally(() => worker.terminate());
}
