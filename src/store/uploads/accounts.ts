import {
  CloudError,
  isCloudAccount,
  RECONNECT,
  type CloudAccount,
  type Provider,
} from '../model/cloud';
import { Table } from '../model/records';
import type { AppThunk } from '../types';
import { failWaitingJobs, retryJobs } from './jobs';
import { accountChanged, accountRemoved, selectJobs } from './uploadsSlice';

export const DISCONNECTED = 'The account was disconnected.';

export const accountTable = new Table('account/', isCloudAccount);

/** Resolves with false if the teacher cancelled, and rejects with what went wrong. */
export const connectAccount =
  (provider: Provider): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { clock, cloud, records }) => {
    const displayLabel = await cloud[provider].signIn();
    if (displayLabel === null) {
      return false;
    }
    const isSamePerson = getState().uploads.accounts[provider]?.displayLabel === displayLabel;
    const account = {
      id: provider,
      displayLabel,
      connectedAt: new Date(clock.now()).toISOString(),
    };
    if (!isSamePerson) {
      await dispatch(failWaitingJobs(provider, DISCONNECTED));
    }
    await accountTable.write(records, [account]);
    dispatch(accountChanged(account));
    if (isSamePerson) {
      const held = selectJobs(getState()).filter(
        job => job.provider === provider && job.error === RECONNECT,
      );
      await dispatch(retryJobs(held));
    }
    return true;
  };

export const expireAccount =
  (account: CloudAccount): AppThunk<Promise<unknown>> =>
  (dispatch, _getState, { records }) => {
    const expired = { ...account, expired: true };
    dispatch(accountChanged(expired));
    return Promise.all([
      dispatch(failWaitingJobs(account.id, RECONNECT)),
      accountTable.write(records, [expired]),
    ]);
  };

/**
 * Fails the waiting jobs, so that none reaches the next person's account. Resolves with whether
 * the provider knows that the sign-in is over; the tablet has forgotten it either way.
 */
export const disconnectAccount =
  (provider: Provider): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { cloud, records }) => {
    const failing = dispatch(failWaitingJobs(provider, DISCONNECTED));
    dispatch(accountRemoved(provider));
    const [revoked] = await Promise.all([
      cloud[provider].signOut().then(
        () => true,
        error => error instanceof CloudError && error.trouble === 'signed-out',
      ),
      failing,
      accountTable.remove(records, [{ id: provider }]),
    ]);
    return revoked;
  };
