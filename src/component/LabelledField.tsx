import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { Label } from './Label';
import { FieldError, TextField } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'invalid'> {
  /** Stands after the field: its unit, or what it takes. */
  hint?: string;
  error: string | undefined;
}

/** A field of a form, with its name above and its error below. */
export function LabelledField({ hint, error, ...field }: Props) {
  return (
    <View style={styles.field}>
      <Label kind="label">{field.name}</Label>
      <View style={styles.row}>
        <TextField selectTextOnFocus enterKeyHint="done" {...field} invalid={error !== undefined} />
        {hint ? (
          <Label color="quietText" style={styles.hint}>
            {hint}
          </Label>
        ) : null}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  hint: { flex: 2 },
});
