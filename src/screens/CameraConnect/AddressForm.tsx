import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Label } from '../../component/Label';
import { FieldError, TextField } from '../../component/TextField';
import { connectRequested, problemDismissed } from '../../store/camera/connectionSlice';
import { parseAddress, withoutLogin } from '../../store/camera/model/address';
import { useAppDispatch } from '../../store/hooks';
import { space, useRoom } from '../../theme';

const NAME = 'Add by address';

interface Props {
  text: string;
  onChange(text: string): void;
}

export function AddressForm({ text, onChange }: Props) {
  const dispatch = useAppDispatch();
  const { narrow } = useRoom();
  const [error, setError] = useState<string>();

  const submit = () => {
    const parsed = parseAddress(text);
    setError(parsed.error);
    if (parsed.value) {
      Keyboard.dismiss();
      onChange(withoutLogin(text));
      dispatch(connectRequested({ kind: 'address', ...parsed.value }));
    } else {
      dispatch(problemDismissed());
    }
  };

  return (
    <View role="form" aria-label="Camera address" style={styles.form}>
      <Label kind="heading">{NAME}</Label>
      <View style={styles.row}>
        <TextField
          name={NAME}
          placeholder={`${narrow ? '' : 'For example '}192.168.1.5:8080`}
          value={text}
          invalid={error !== undefined}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          onChangeText={typed => {
            onChange(typed);
            setError(undefined);
          }}
          onSubmitEditing={submit}
        />
        <Button label="Connect" onPress={submit} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.small },
  row: { flexDirection: 'row', gap: space.small },
});
