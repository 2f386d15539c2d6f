import { StyleSheet, View } from 'react-native';
import { Icon } from '../../component/Icon';
import { Label } from '../../component/Label';
import { tickFor } from '../../component/Tile';
import { Touchable } from '../../component/Touchable';
import { size, space, STRIP_TEXT_SCALE, useRoom } from '../../theme';

interface Props {
  text: string;
  /** Whether the whole day is. Undefined while not selecting. */
  selected: boolean | undefined;
  onToggle(): void;
}

export function DayHeading({ text, selected, onToggle }: Props) {
  const words = (
    <Label
      role="heading"
      kind={useRoom().compact ? 'label' : 'heading'}
      numberOfLines={1}
      maxFontSizeMultiplier={STRIP_TEXT_SCALE}
      style={styles.words}
    >
      {text}
    </Label>
  );
  return selected === undefined ? (
    <View style={styles.row}>{words}</View>
  ) : (
    <Touchable
      name={`${selected ? 'Deselect' : 'Select'} ${text}`}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon name={tickFor(selected)} color="action" />
      {words}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { height: size.target, flexDirection: 'row', alignItems: 'center', gap: space.small },
  words: { flexShrink: 1 },
});
