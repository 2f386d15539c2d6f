import { Table } from '../lib/records';
import { isCloudAccount } from './model/account';
import { isUploadJob } from './model/job';

export const accountTable = new Table('account/', isCloudAccount);

export const jobTable = new Table('upload/', isUploadJob);
