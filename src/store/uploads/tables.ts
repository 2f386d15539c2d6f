import { Table } from '../lib/records';
import { isCloudAccount, isUploadJob } from './model/cloud';

export const accountTable = new Table('account/', isCloudAccount);

export const jobTable = new Table('upload/', isUploadJob);
