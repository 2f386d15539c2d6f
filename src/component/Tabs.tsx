import { StyleSheet, View } from 'react-native';
import { radius, size, space, themed, useRoom } from '../theme';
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
            style={[styles.tab, compact && styles.tight, chosen && styles.chosen]}
          >
            <Icon name={icon} color={ink} size={compact ? 'medium' : 'large'} />
            <Label kind={compact ? 'label' : 'heading'} color={ink}>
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
      flex: 1,
      minHeight: size.header,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.medium,
      borderRadius: radius.pill,
    },
    tight: { minHeight: size.target, gap: space.small },
    chosen: { backgroundColor: colors.action },
  }),
);
