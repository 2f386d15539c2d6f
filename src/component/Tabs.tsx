import { StyleSheet, View } from 'react-native';
import { radius, size, space, STRIP_TEXT_SCALE, themed, useRoom } from '../theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Touchable } from './Touchable';

interface Props<Key> {
  tabs: readonly { key: Key; label: string; icon: IconName }[];
  selected: Key;
  onSelect(key: NoInfer<Key>): void;
}

export function Tabs<Key extends string>({ tabs, selected, onSelect }: Props<Key>) {
  const styles = useStyles();
  const { compact } = useRoom();
  // Three words fill the room that a phone has, so they go without pictograms.
  const crowded = compact && tabs.length > 2;
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, label, icon }) => {
        const chosen = key === selected;
        const ink = chosen ? 'onAction' : 'action';
        return (
          <Touchable
            key={key}
            role="tab"
            name={label}
            aria-selected={chosen}
            onPress={() => onSelect(key)}
            style={[
              styles.tab,
              compact && styles.tight,
              tabs.length > 2 && styles.byLength,
              chosen && styles.chosen,
            ]}
          >
            {!crowded && <Icon name={icon} color={ink} size={compact ? 'medium' : 'large'} />}
            <Label
              kind={compact ? 'label' : 'heading'}
              color={ink}
              maxFontSizeMultiplier={crowded ? STRIP_TEXT_SCALE : undefined}
            >
              {label}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    tabs: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.block },
    tab: {
      flexGrow: 1,
      flexBasis: 0,
      minHeight: size.header,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.medium,
      borderRadius: radius.pill,
    },
    tight: { minHeight: size.target, gap: space.small },
    byLength: { flexBasis: 'auto', paddingHorizontal: space.hair },
    chosen: { backgroundColor: colors.action },
  }),
);
