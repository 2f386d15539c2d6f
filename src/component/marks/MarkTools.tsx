import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK_COLORS, INK_WIDTHS, type Ink, type Tool } from '../../store/marks/model/mark';
import { radius, size, space, themed, useRoom } from '../../theme';
import type { IconName } from '../Icon';
import { ToolButton } from '../ToolButton';
import { Touchable } from '../Touchable';

const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'pen', label: 'Pen', icon: 'pen' },
  { tool: 'highlighter', label: 'Highlighter', icon: 'marker' },
  { tool: 'arrow', label: 'Arrow', icon: 'arrow-top-right-thick' },
  { tool: 'text', label: 'Text', icon: 'format-text' },
  { tool: 'eraser', label: 'Eraser', icon: 'eraser' },
];

interface ChoiceProps {
  name: string;
  chosen: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A colour or a width, ringed when it is the chosen one. */
function Choice({ chosen, ...touchable }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...touchable}
      role="radio"
      aria-checked={chosen}
      style={[styles.choice, chosen && styles.chosen]}
    />
  );
}

interface Props {
  ink: Ink;
  onInk(change: Partial<Ink>): void;
  /** An action that is not possible just now is left out. */
  onUndo?(): void;
  onRedo?(): void;
  onClear?(): void;
  /** Only Live View has pages to turn. */
  onNextPage?(): Promise<void>;
}

export function MarkTools({ ink, onInk, onUndo, onRedo, onClear, onNextPage }: Props) {
  const styles = useStyles();
  const { compact } = useRoom();
  const half = [styles.half, compact && styles.tightHalf];
  const action = (label: string, icon: IconName, onPress?: () => void) => (
    <ToolButton
      small
      repeats
      label={label}
      icon={icon}
      disabled={!onPress}
      onPress={() => onPress?.()}
    />
  );
  return (
    <View
      role="toolbar"
      aria-label="Annotation"
      style={[styles.strip, compact && styles.tightStrip]}
    >
      <View style={half}>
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
          {onNextPage && (
            <ToolButton small label="Next page" icon="book-arrow-right" onPress={onNextPage} />
          )}
        </View>
      </View>
      <View style={half}>
        <View role="radiogroup" aria-label="Colour" style={styles.group}>
          {Object.entries(INK_COLORS).map(([name, color]) => (
            <Choice
              key={name}
              name={name}
              chosen={ink.color === color}
              onPress={() => onInk({ color })}
            >
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </Choice>
          ))}
        </View>
        <View role="radiogroup" aria-label="Width" style={styles.group}>
          {INK_WIDTHS.map(width => (
            <Choice
              key={width}
              name={`${width} pt`}
              chosen={ink.width === width}
              onPress={() => onInk({ width })}
            >
              <View style={[styles.line, { height: width }]} />
            </Choice>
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
    tightStrip: { columnGap: space.small, rowGap: 0, padding: space.hair },
    tightHalf: { columnGap: space.small },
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
