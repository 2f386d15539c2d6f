import { folderNamed } from '../privateFiles.web';
import { serve } from './serve.web';

const jobs = {
  list: async (folder: string) => Array.fromAsync((await folderNamed(folder)).keys()),
};

export type ListerJobs = typeof jobs;

serve(jobs);
