import { Table } from '../lib/records';
import { AccountSchema } from './model/account';
import { JobSchema } from './model/job';

export const accountTable = new Table('account/', AccountSchema);

export const jobTable = new Table('upload/', JobSchema);
