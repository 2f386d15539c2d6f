import { StyleSheet, View } from 'react-native';
import { INK_COLORS, INK_WIDTHS, type Ink, type Tool } from '../../store/model/marks/mark';
import { radius, size, space, themed } from '../../theme';
import type { IconName } from '../Icon';
import { ToolButton } from '../ToolButton';
import { Touchable } from '../Touchable';

const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'pen', label: 'Pen', icon: 'pen' },
  { tool: 'arrow', label: 'Arrow', icon: 'arrow-top-right-thick' },
  { tool: 'text', label: 'Text', icon: 'format-text' },
  { tool: 'eraser', label: 'Eraser', icon: 'eraser' },
];

interface Props {
  ink: Ink;
  onInk(change: Partial<Ink>): void;
  /** An action that is not possible just now is left out. */
  onUndo?(): void;
  onRedo?(): void;
  onClear?(): void;
}

export function MarkTools({ ink, onInk, onUndo, onRedo, onClear }: Props) {
  const styles = useStyles();
  const action = (label: string, icon: IconName, onPress?: () => void) => (
    <ToolButton small label={label} icon={icon} disabled={!onPress} onPress={() => onPress?.()} />
  );
  return (
    <View role="toolbar" aria-label="Annotation" style={styles.strip}>
      <View style={styles.half}>
        <View role="radiogroup" aria-label="Tool" style={styles.group}>
          {TOOLS.map(({ tool, label, icon }) => (
            <ToolButton
              key={tool}
              small
              role="radio"
              label={label}
              icon={icon}
              lit={ink.tool === tool}
              aria-checked={ink.tool === tool}
              onPress={() => onInk({ tool })}
            />
          ))}
        </View>
        <View style={styles.group}>
          {action('Undo', 'undo', onUndo)}
          {action('Redo', 'redo', onRedo)}
          {action('Clear', 'broom', onClear)}
        </View>
      </View>
      <View style={styles.half}>
        <View role="radiogroup" aria-label="Colour" style={styles.group}>
          {Object.entries(INK_COLORS).map(([name, color]) => (
            <Touchable
              key={name}
              role="radio"
              name={name}
              aria-checked={ink.color === color}
              onPress={() => onInk({ color })}
              style={[styles.choice, ink.color === color && styles.chosen]}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Touchable>
          ))}
        </View>
        <View role="radiogroup" aria-label="Width" style={styles.group}>
          {INK_WIDTHS.map(width => (
            <Touchable
              key={width}
              role="radio"
              name={`${width} pt`}
              aria-checked={ink.width === width}
              onPress={() => onInk({ width })}
              style={[styles.choice, ink.width === width && styles.chosen]}
            >
              <View style={[styles.line, { height: width }]} />
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    strip: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: space.wide,
      rowGap: space.small,
      padding: space.small,
      backgroundColor: colors.toolStrip,
    },
    half: {
      flexShrink: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: space.large,
    },
    group: { flexDirection: 'row', alignItems: 'center' },
    choice: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: size.ring,
      borderColor: colors.toolStrip,
    },
    chosen: { borderColor: colors.signal },
    swatch: {
      width: size.swatch,
      height: size.swatch,
      borderRadius: radius.pill,
      borderWidth: size.outline,
      borderColor: colors.onStrip,
    },
    line: { width: space.large, borderRadius: radius.pill, backgroundColor: colors.onStrip },
  }),
);
