import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Label } from '../../component/Label';
import { ProgressRing } from '../../component/ProgressRing';
import { useAppSelector, useViewServices } from '../../store/hooks';
import type { UploadJob } from '../../store/model/cloud';
import { space } from '../../theme';

const LOOKS = {
  queued: { word: 'Queued', icon: 'clock-outline', color: 'quietText' },
  uploading: { word: 'Uploading', icon: 'arrow-up-bold', color: 'action' },
  done: { word: 'Done', icon: 'check-bold', color: 'good' },
  failed: { word: 'Failed', icon: 'exclamation-thick', color: 'danger' },
} as const;

interface Props {
  job: UploadJob;
  onRetry(jobs: UploadJob[]): void;
}

export const JobRow = memo(function OneJob({ job, onRetry }: Props) {
  const { name } = useViewServices().cloud[job.provider];
  const progress = useAppSelector(({ uploads: { sending } }) =>
    sending?.id === job.id ? sending.progress : null,
  );
  const { word, icon, color } =
    LOOKS[job.state === 'queued' && progress !== null ? 'uploading' : job.state];
  return (
    <View role="listitem" style={styles.row}>
      <ProgressRing
        name={job.title}
        progress={job.state === 'queued' ? progress ?? 0 : 1}
        icon={icon}
        color={color}
      />
      <View style={styles.words}>
        <Label kind="label" numberOfLines={1}>
          {job.title}
        </Label>
        <Label color={color}>
          {job.error ? `${word}: ${job.error}` : `${word}: ${name}, ${job.folder}`}
        </Label>
      </View>
      {job.state === 'failed' && (
        <Button label="Retry" tone="plain" onPress={() => onRetry([job])} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
  },
  words: { flex: 1 },
});
