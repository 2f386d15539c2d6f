import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../component/Choices';
import { Column } from '../../component/Column';
import { Label } from '../../component/Label';
import { Notice } from '../../component/Notice';
import { BackButton, Screen, ScreenTitle } from '../../component/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageOf } from '../../store/lib/errors';
import { INTERVAL_SECONDS, JPEG_QUALITY } from '../../store/settings/model/settings';
import { changeSettings } from '../../store/settings/settingsSlice';
import { space } from '../../theme';
import { Notices } from '../shared/Notices';
import { useUploadsButton } from '../shared/useUploadsButton';
import { STOP_CONDITIONS } from '../shared/words';
import { Accounts } from './Accounts';
import { NumberSetting } from './NumberSetting';
import { StorageUsed } from './StorageUsed';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Label role="heading" kind="title" color="action">
        {title}
      </Label>
      {children}
    </View>
  );
}

export function Settings({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const [error, setError] = useState<string>();
  const uploads = useUploadsButton();
  const change = (values: Partial<typeof settings>) =>
    dispatch(changeSettings(values)).then(
      () => setError(undefined),
      reason => setError(`It holds until DocCam is closed. ${messageOf(reason)}`),
    );

  return (
    <Screen
      header={
        <>
          <BackButton onPress={navigation.goBack} />
          <ScreenTitle>Settings</ScreenTitle>
        </>
      }
      status={uploads}
    >
      <Column>
        {error !== undefined && <Notice title="The setting was not saved" detail={error} />}
        <Notices />
        <Section title="Capture">
          <NumberSetting
            name="JPEG quality"
            unit="(higher is sharper, and larger)"
            range={JPEG_QUALITY}
            value={settings.jpegQuality}
            onChange={jpegQuality => change({ jpegQuality })}
          />
        </Section>
        <Section title="Time lapse">
          <NumberSetting
            name="Default interval"
            unit="seconds"
            range={INTERVAL_SECONDS}
            value={settings.defaultIntervalSec}
            onChange={defaultIntervalSec => change({ defaultIntervalSec })}
          />
          <Choices
            name="Default stop condition"
            choices={STOP_CONDITIONS}
            chosen={settings.defaultStop}
            onChoose={defaultStop => change({ defaultStop })}
          />
        </Section>
        <Section title="Cloud accounts">
          <Accounts />
        </Section>
        <Section title="Storage used">
          <StorageUsed />
        </Section>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.small + space.hair },
});
