import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Column } from '../../component/Column';
import { NoticeList } from '../../component/Notice';
import { Screen, ScreenTitle } from '../../component/Screen';
import { Tabs } from '../../component/Tabs';
import type { ScreenProps } from '../../navigation/routes';
import { selectLastUsedKind } from '../../store/camera/cameraListSlice';
import { problemDismissed } from '../../store/camera/connectionSlice';
import { EMPTY_FIELD } from '../../store/camera/model/addressField';
import type { CameraSource } from '../../store/camera/model/cameras';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { space, useRoom } from '../../theme';
import { Notices } from '../shared/Notices';
import { TimeLapseBar } from '../shared/TimeLapseBar';
import { AddressForm } from './AddressForm';
import { WiredList, WirelessList } from './CameraLists';
import { ConnectStatus } from './ConnectStatus';

const TABS = [
  { key: 'wired', label: 'Wired', icon: 'usb' },
  { key: 'wireless', label: 'Wireless', icon: 'wifi' },
] as const;

export function CameraConnect({ navigation }: ScreenProps<'Camera'>) {
  const dispatch = useAppDispatch();
  const { narrow } = useRoom();
  const lastUsed = useAppSelector(selectLastUsedKind);
  const connecting = useAppSelector(state => state.connection.status === 'connecting');
  const [chosen, setChosen] = useState<CameraSource['kind']>();
  const [address, setAddress] = useState(EMPTY_FIELD);
  const tab = chosen ?? lastUsed ?? 'wired';
  const List = tab === 'wired' ? WiredList : WirelessList;
  // A search would take the one connection that a small camera has to give.
  const searching = useIsFocused() && !connecting;

  const chooseTab = (kind: CameraSource['kind']) => {
    setChosen(kind);
    dispatch(problemDismissed());
  };

  return (
    <Screen
      header={
        <>
          <ScreenTitle>Connect a camera</ScreenTitle>
          <Button
            iconOnly={narrow}
            label="Settings"
            tone="strip"
            icon="cog"
            onPress={() => navigation.navigate('Settings')}
          />
          <Button
            iconOnly={narrow}
            label="Open Gallery"
            tone="strip"
            icon="image-multiple"
            onPress={() => navigation.navigate('Gallery')}
          />
        </>
      }
    >
      <TimeLapseBar onOpen={albumId => navigation.navigate('Album', { albumId })} />
      <Column>
        <Tabs tabs={TABS} selected={tab} onSelect={chooseTab} />
        {tab === 'wireless' && <AddressForm field={address} onChange={setAddress} />}
        <List searching={searching} />
      </Column>
      {/* Under the list and outside it, so that it is seen however long that is, and moves no row. */}
      <View style={styles.news}>
        <NoticeList>
          <ConnectStatus wireless={tab === 'wireless'} />
          <Notices />
        </NoticeList>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ news: { maxHeight: '55%', padding: space.small } });
