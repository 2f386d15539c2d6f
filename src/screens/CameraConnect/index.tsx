import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../component/Button';
import { Screen, ScreenTitle } from '../../component/Screen';
import { Tabs } from '../../component/Tabs';
import type { ScreenProps } from '../../navigation/routes';
import { selectLastUsedKind } from '../../store/camera/cameraListSlice';
import { problemDismissed } from '../../store/camera/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { CameraSource } from '../../store/model/cameras';
import { size, space } from '../../theme';
import { GalleryNotice } from '../shared/GalleryNotice';
import { AddressForm } from './AddressForm';
import { WiredList, WirelessList } from './CameraLists';
import { ConnectStatus } from './ConnectStatus';

const TABS = [
  { key: 'wired', label: 'Wired', icon: 'usb' },
  { key: 'wireless', label: 'Wireless', icon: 'wifi' },
] as const;

export function CameraConnect({ navigation }: ScreenProps<'Camera'>) {
  const dispatch = useAppDispatch();
  const lastUsed = useAppSelector(selectLastUsedKind);
  const connecting = useAppSelector(state => state.connection.status === 'connecting');
  const [chosen, setChosen] = useState<CameraSource['kind']>();
  const [address, setAddress] = useState('');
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
            label="Open Gallery"
            tone="strip"
            icon="image-multiple"
            onPress={() => navigation.navigate('Gallery')}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={styles.column} keyboardShouldPersistTaps="handled">
        <Tabs tabs={TABS} selected={tab} onSelect={chooseTab} />
        {tab === 'wireless' && <AddressForm text={address} onChange={setAddress} />}
        <ConnectStatus wireless={tab === 'wireless'} />
        <GalleryNotice />
        <List searching={searching} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.large,
    padding: space.large,
  },
});
