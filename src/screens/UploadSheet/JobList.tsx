import { useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Label } from '../../component/Label';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { PROVIDERS, type UploadJob } from '../../store/model/cloud';
import { cancelJobs, retryJobs } from '../../store/uploads/jobs';
import { selectJobs } from '../../store/uploads/uploadsSlice';
import { space } from '../../theme';
import { AccountRow } from '../shared/AccountRow';
import { JobRow } from './JobRow';

interface Props {
  ids: string[];
  onCancelled(): void;
  onError(reason: unknown): void;
}

/** The jobs with these ids, in that order, under how far they have come. */
export function JobList({ ids, onCancelled, onError }: Props) {
  const dispatch = useAppDispatch();
  const { cloud } = useViewServices();
  const all = useAppSelector(selectJobs);
  const accounts = useAppSelector(state => state.uploads.accounts);
  const offline = useAppSelector(state => state.uploads.offline);
  const jobs = useMemo(() => {
    const byId = new Map(all.map(job => [job.id, job]));
    return ids.flatMap(id => byId.get(id) ?? []);
  }, [all, ids]);
  const unfinished = jobs.filter(job => job.state !== 'done');
  const failed = unfinished.filter(job => job.state === 'failed');
  const providersOf = (some: UploadJob[]) =>
    PROVIDERS.filter(id => some.some(job => job.provider === id));
  const waiting = providersOf(unfinished.filter(job => job.state === 'queued')).filter(
    id => offline[id],
  );
  const signedOut = providersOf(failed).filter(id => !accounts[id] || accounts[id].expired);
  const retry = useCallback(
    (some: UploadJob[]) => dispatch(retryJobs(some)).catch(onError),
    [dispatch, onError],
  );

  return (
    <>
      <View style={styles.summary}>
        <View style={styles.counts}>
          <Label kind="heading" style={styles.words}>
            {`${jobs.length - unfinished.length} of ${jobs.length} uploaded`}
          </Label>
          {failed.length > 1 && <Button label="Retry all" onPress={() => retry(failed)} />}
          {unfinished.length > 0 && (
            <Button
              label="Cancel the rest"
              tone="plain"
              onPress={() => dispatch(cancelJobs(unfinished)).then(onCancelled, onError)}
            />
          )}
        </View>
        {waiting.map(id => (
          <Label key={id} role="status" aria-live="polite">
            {`${cloud[id].name} cannot be reached. Uploading goes on by itself when DocCam is open and has internet; you can close this.`}
          </Label>
        ))}
        {signedOut.map(id => (
          <AccountRow key={id} provider={id} />
        ))}
      </View>
      <FlatList
        role="list"
        data={jobs}
        windowSize={3}
        keyExtractor={job => job.id}
        renderItem={({ item }) => <JobRow job={item} onRetry={retry} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.small, padding: space.large, paddingBottom: space.small },
  counts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.small },
  words: { flexGrow: 1 },
  list: { paddingBottom: space.medium },
});
