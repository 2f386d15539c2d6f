import { useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Label } from '../../component/Label';
import { Notice } from '../../component/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageOf } from '../../store/lib/errors';
import { cancelJobs, canRetry, retryJobs } from '../../store/uploads/jobs';
import { PROVIDERS } from '../../store/uploads/model/account';
import type { UploadJob } from '../../store/uploads/model/job';
import { selectJobs } from '../../store/uploads/uploadsSlice';
import { space } from '../../theme';
import { AccountRow } from '../shared/AccountRow';
import { Holdups } from './Holdups';
import { JobRow } from './JobRow';

interface Props {
  ids: string[];
  /** Why the jobs could not be stored, if so. */
  failure: unknown;
  onFailure(reason: unknown): void;
  onCancelled(): void;
}

/** The jobs with these ids, the failed ones first, under how far they have come. */
export function JobList({ ids, failure, onFailure, onCancelled }: Props) {
  const dispatch = useAppDispatch();
  const all = useAppSelector(selectJobs);
  const accounts = useAppSelector(state => state.uploads.accounts);
  const jobs = useMemo(() => {
    const byId = new Map(all.map(job => [job.id, job]));
    return ids.flatMap(id => byId.get(id) ?? []);
  }, [all, ids]);
  // "Reconnect account" was answered with another account, while its jobs were on the sheet.
  const [owners] = useState(accounts);
  const leftBehind = PROVIDERS.some(id => owners[id]?.displayLabel !== accounts[id]?.displayLabel);
  const queued = jobs.filter(job => job.state === 'queued');
  const failed = jobs.filter(job => job.state === 'failed');
  const unfinished = failed.concat(queued);
  const retriable = failed.filter(canRetry);
  const signedOut = PROVIDERS.filter(
    id => accounts[id]?.expired && retriable.some(job => job.provider === id),
  );
  const retry = useCallback(
    (some: UploadJob[]) => dispatch(retryJobs(some)).catch(onFailure),
    [dispatch, onFailure],
  );

  const summary = (
    <View style={styles.summary}>
      <View style={styles.counts}>
        {jobs.length > 0 && (
          <Label kind="heading" color={failed.length > 0 ? 'danger' : 'text'} style={styles.words}>
            {`${jobs.length - unfinished.length} of ${jobs.length} uploaded`}
            {failed.length > 0 && `, ${failed.length} failed`}
          </Label>
        )}
        {retriable.length > 1 && <Button label="Retry all" onPress={() => retry(retriable)} />}
        {unfinished.length > 0 && (
          <Button
            label="Cancel the rest"
            tone="plain"
            onPress={() => dispatch(cancelJobs(unfinished)).then(onCancelled)}
          />
        )}
      </View>
      {failure !== undefined && queued.length > 0 && (
        <Notice
          title="The list of uploads was not saved"
          detail={`Keep DocCam open until they are done. ${messageOf(failure)}`}
        />
      )}
      {leftBehind && (
        <Label role="status" aria-live="polite">
          That is a different account. The other one's uploads wait until it is connected again, in
          Settings.
        </Label>
      )}
      <Holdups queued={queued} />
      {signedOut.map(id => (
        <AccountRow key={id} provider={id} />
      ))}
    </View>
  );

  return (
    <FlatList
      role="list"
      ListHeaderComponent={summary}
      data={failed.concat(jobs.filter(job => job.state !== 'failed'))}
      windowSize={3}
      keyExtractor={job => job.id}
      renderItem={({ item }) => <JobRow job={item} onRetry={retry} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.small, padding: space.medium, paddingBottom: space.small },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  words: { flexGrow: 1, flexShrink: 1 },
  list: { paddingBottom: space.medium },
});
