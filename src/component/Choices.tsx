import { StyleSheet, View } from 'react-native';
import { radius, space, STRIP_TEXT_SCALE, themed } from '../theme';
import { Icon } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props<Key> {
  name: string;
  choices: readonly { key: Key; label: string }[];
  chosen: Key;
  disabled?: boolean;
  onChoose(key: NoInfer<Key>): void;
}

/** A few pills under a label, of which one is ticked. */
export function Choices<Key extends string>({
  name,
  choices,
  chosen,
  disabled,
  onChoose,
}: Props<Key>) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Label kind="label">{name}</Label>
      <View role="radiogroup" aria-label={name} style={styles.row}>
        {choices.map(({ key, label }) => {
          const ticked = key === chosen;
          const ink = ticked ? 'onAction' : 'action';
          return (
            <Touchable
              key={key}
              role="radio"
              name={label}
              aria-checked={ticked}
              disabled={disabled}
              onPress={() => onChoose(key)}
              style={[styles.choice, ticked && styles.ticked]}
            >
              <Icon name={ticked ? 'radiobox-marked' : 'radiobox-blank'} color={ink} />
              <Label kind="label" color={ink} maxFontSizeMultiplier={STRIP_TEXT_SCALE}>
                {label}
              </Label>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    field: { gap: space.small },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
    choice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.small,
      paddingHorizontal: space.medium,
      borderRadius: radius.pill,
      backgroundColor: colors.block,
    },
    ticked: { backgroundColor: colors.action },
  }),
);
