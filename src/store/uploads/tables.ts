import { isCloudAccount, isUploadJob } from '../model/cloud';
import { Table } from '../model/records';

export const accountTable = new Table('account/', isCloudAccount);

export const jobTable = new Table('upload/', isUploadJob);
