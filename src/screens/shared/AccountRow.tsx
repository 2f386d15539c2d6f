import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Icon, type IconName } from '../../component/Icon';
import { Label } from '../../component/Label';
import { FieldError } from '../../component/TextField';
import { Touchable } from '../../component/Touchable';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import { messageOf } from '../../store/lib/errors';
import { connectAccount } from '../../store/uploads/accounts';
import { RECONNECT, type Provider } from '../../store/uploads/model/account';
import { radius, size, space, themed } from '../../theme';

const LOGOS: Record<Provider, IconName> = { drive: 'google-drive', dropbox: 'dropbox' };

interface Props {
  provider: Provider;
  /** With it, an account that works is a choice, and connecting one chooses it. */
  choice?: { chosen: boolean; onChoose(): void };
  /** Buttons for an account that is there. */
  children?: ReactNode;
}

/** A provider and whose account it is, with Connect if it needs that. */
export function AccountRow({ provider, choice, children }: Props) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { name, isSetUp } = useViewServices().cloud[provider];
  const account = useAppSelector(state => state.uploads.accounts[provider]);
  const recalled = useAppSelector(state => state.uploads.status === 'ready');
  const [connecting, setConnecting] = useState(false);
  const [error, setError] = useState<string>();
  const works = isSetUp && account && !account.expired;
  if (works && error) {
    setError(undefined);
  }

  const connect = async () => {
    setConnecting(true);
    setError(undefined);
    await dispatch(connectAccount(provider)).then(
      connected => connected && choice?.onChoose(),
      reason => setError(`Not connected. ${messageOf(reason)}`),
    );
    setConnecting(false);
  };

  const words = (
    <>
      <Icon name={LOGOS[provider]} color="action" size="large" />
      <View style={styles.words}>
        <Label kind="label">{name}</Label>
        <Label color="quietText" numberOfLines={2}>
          {isSetUp
            ? (account?.displayLabel ?? 'Not connected')
            : 'Not set up in this build of DocCam'}
        </Label>
      </View>
    </>
  );

  if (works && choice) {
    return (
      <Touchable
        role="radio"
        name={`${name}, ${account.displayLabel}`}
        aria-checked={choice.chosen}
        onPress={choice.onChoose}
        style={styles.row}
      >
        {words}
        <Icon
          name={choice.chosen ? 'radiobox-marked' : 'radiobox-blank'}
          color="action"
          size="large"
        />
      </Touchable>
    );
  }
  return (
    <>
      <View role="group" aria-label={name} style={styles.row}>
        {words}
        {isSetUp && !works && (
          <Button
            label={account ? RECONNECT : 'Connect'}
            disabled={connecting || !recalled}
            onPress={connect}
          />
        )}
        {account && children}
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    row: {
      minHeight: size.toolHeight,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: space.medium,
      rowGap: space.small,
      paddingHorizontal: space.medium,
      paddingVertical: space.small + space.hair,
      borderRadius: radius.block,
      backgroundColor: colors.block,
    },
    words: { flex: 1, minWidth: size.words },
  }),
);
