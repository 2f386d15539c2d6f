import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { space, useRoom } from '../theme';
import { Button } from './Button';
import { TextField } from './TextField';

interface Props {
  text: string;
  onFocus(): void;
  onChange(text: string): void;
}

/** Far above any real search, so that a pasted page of text costs nothing. */
const MAX_LENGTH = 200;

export function SearchField({ text, onFocus, onChange }: Props) {
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const clear = () => {
    onChange('');
    field.current?.focus();
  };
  return (
    <View style={styles.row}>
      <TextField
        ref={field}
        name="Search"
        placeholder={useRoom().compact ? 'Search' : 'Search titles and days'}
        value={text}
        maxLength={MAX_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onFocus={onFocus}
        onChangeText={onChange}
      />
      {text !== '' && (
        <Button iconOnly label="Clear search" tone="plain" icon="close" onPress={clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
});
