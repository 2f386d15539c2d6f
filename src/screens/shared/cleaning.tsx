import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../component/Badge';
import { Bar } from '../../component/Bar';
import { Button } from '../../component/Button';
import { CornerEditor } from '../../component/corners/CornerEditor';
import { ColoursContext } from '../../component/stage/ColoursContext';
import { ToolButton } from '../../component/ToolButton';
import { cleanSwitched, cornersPlaced } from '../../store/board/boardSlice';
import { selectCover, selectLook, selectMarks, selectPaper } from '../../store/board/selectors';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import type { BoardName } from '../../store/lib/boards';
import { space, useRoom } from '../../theme';

interface SwitchProps {
  board: BoardName;
  disabled?: boolean;
  onPress(): void;
}

export function CleanSwitch({ board, disabled, onPress }: SwitchProps) {
  const dispatch = useAppDispatch();
  const clean = useAppSelector(state => selectPaper(state, board).clean);
  return (
    <ToolButton
      small
      role="switch"
      label="Clean page"
      icon="auto-fix"
      lit={clean}
      disabled={disabled}
      aria-checked={clean}
      onPress={() => {
        onPress();
        dispatch(cleanSwitched({ board, clean: !clean }));
      }}
    />
  );
}

export function NoPage() {
  return (
    <View style={styles.corner}>
      <Badge lit icon="file-search-outline" label="No page in sight" />
    </View>
  );
}

interface CornersProps {
  board: BoardName;
  name: string;
  onDone(): void;
  children: ReactNode;
}

/** Takes the stage's place while the teacher sets a board's corners. */
export function CornersStage({ board, name, onDone, children }: CornersProps) {
  const dispatch = useAppDispatch();
  const { fonts, slots } = useViewServices();
  const { compact } = useRoom();
  const look = useAppSelector(state => selectLook(state, board));
  const marks = useAppSelector(state => selectMarks(state, board));
  const coverLine = useAppSelector(state => selectCover(state, board));
  const byHand = useAppSelector(state => selectPaper(state, board).placed !== null);
  return (
    <>
      <Bar
        name="Corners"
        icon="crop-free"
        headline="Drag the corners"
        detail={
          byHand ? 'Placed by hand' : look.corners ? 'Found automatically' : 'No page in sight'
        }
      >
        <Button
          label="Automatic"
          tone="key"
          disabled={!byHand}
          onPress={() => dispatch(cornersPlaced({ board, placed: null }))}
        />
        <Button label="Done" tone="key" icon="check-bold" iconOnly={compact} onPress={onDone} />
      </Bar>
      {/* In high contrast, the paper's edge may not show against a pale desk. */}
      <ColoursContext value="natural">
        <CornerEditor
          {...look}
          {...{ name, marks, coverLine, fonts }}
          picture={slots[board].shared}
          onPlace={placed => dispatch(cornersPlaced({ board, placed }))}
        >
          {children}
        </CornerEditor>
      </ColoursContext>
    </>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: space.small, bottom: space.small, pointerEvents: 'none' },
});
