import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { MarkTools } from '../../component/marks/MarkTools';
import { Stage, type StageProps } from '../../component/stage/Stage';
import { TextField } from '../../component/TextField';
import { selectLook } from '../../store/board/looks';
import { useAppDispatch, useAppSelector, useViewServices } from '../../store/hooks';
import type { BoardName } from '../../store/lib/boards';
import {
  cleared,
  edited,
  inkChosen,
  markingChanged,
  redone,
  selectHistory,
  selectMarks,
  textTyped,
  typingEnded,
  undone,
} from '../../store/marks/marksSlice';
import { MAX_TEXT_LENGTH, type MarkEdit } from '../../store/marks/model/mark';
import { selectPage } from '../../store/paper/pageSlice';
import { space, useRoom } from '../../theme';
import { NoPage } from './cleaning';

interface OnBoard {
  board: BoardName;
}

type MarkedStageProps = OnBoard &
  Pick<StageProps, 'name' | 'hidden' | 'noButtons' | 'children'> & {
    annotating: boolean;
    /** Shares the room above the tools with the picture. */
    beside?: ReactNode;
    /** Floats over the picture and what is beside it. */
    over?: ReactNode;
    /** Resolves with whether the page was turned. */
    onNextPage?(): Promise<boolean>;
  };

/** A board's picture with its marks and, while annotating, the tools under it. */
export function MarkedStage(props: MarkedStageProps) {
  const { board, annotating, beside, over, onNextPage, children, ...stage } = props;
  const { landscape } = useRoom();
  const dispatch = useAppDispatch();
  const { fonts, slots } = useViewServices();
  const look = useAppSelector(state => selectLook(state, board));
  const { clean, light, found } = useAppSelector(state => selectPage(state, board));
  const ink = useAppSelector(state => state.marks.ink);
  const marks = useAppSelector(state => selectMarks(state, board));
  const typing = useAppSelector(state => state.marks[board].typing);
  const canUndo = useAppSelector(state => selectHistory(state, board).past.length > 0);
  const canRedo = useAppSelector(state => selectHistory(state, board).future.length > 0);
  const onEdit = useCallback(
    (edit: MarkEdit) => dispatch(edited({ board, edit })),
    [board, dispatch],
  );
  const onMarking = useCallback((now: boolean) => dispatch(markingChanged(now)), [dispatch]);
  const [pointer, setPointer] = useState(false);
  // The camera's picture stays covered while an earlier page is up.
  const [covers, setCovers] = useState<Partial<Record<BoardName, boolean>>>({});
  const covered = covers[board] === true;
  const uncover = () => setCovers({ ...covers, [board]: false });
  if (covers.page && board !== 'page') {
    setCovers({ ...covers, page: false });
  }
  return (
    <>
      <View style={[styles.stages, landscape && styles.across]}>
        <Stage
          {...stage}
          picture={slots[board].shared}
          pictureKey={`${stage.name} ${look.corners ? 'page' : 'frame'}`}
          look={look}
          light={light}
          onMarking={onMarking}
          fonts={fonts}
          marks={marks}
          ink={annotating && !pointer ? ink : undefined}
          pointing={annotating && pointer}
          onUncover={covered ? uncover : undefined}
          typing={typing}
          onEdit={onEdit}
        >
          {clean && found === null && <NoPage />}
          {children}
        </Stage>
        {beside}
        {over}
      </View>
      {annotating && (
        <MarkTools
          ink={ink}
          pointing={pointer}
          covered={covered}
          onInk={change => {
            setPointer(false);
            dispatch(inkChosen(change));
          }}
          onPoint={() => {
            setPointer(true);
            dispatch(typingEnded({ board }));
          }}
          onCover={() => setCovers({ ...covers, [board]: !covered })}
          // The cover comes off last, so that the class gets no glimpse of what it hid.
          onNextPage={
            onNextPage && (() => onNextPage().then(turned => (turned ? setCovers({}) : undefined)))
          }
          onUndo={canUndo ? () => dispatch(undone({ board })) : undefined}
          onRedo={canRedo ? () => dispatch(redone({ board })) : undefined}
          onClear={marks.length > 0 ? () => dispatch(cleared({ board })) : undefined}
        />
      )}
    </>
  );
}

export const useIsTyping = (board: BoardName) =>
  useAppSelector(state => state.marks[board].typing !== null);

/** Takes the place of a header's title while text is typed: no keyboard reaches up there. */
export function TextEntry({ board }: OnBoard) {
  const dispatch = useAppDispatch();
  const typing = useAppSelector(state => state.marks[board].typing);
  const finish = () => dispatch(typingEnded({ board }));
  return (
    typing && (
      <>
        <TextField
          key={typing.id}
          name="Text"
          placeholder="Type your text"
          autoFocus
          enterKeyHint="done"
          maxLength={MAX_TEXT_LENGTH}
          defaultValue={typing.text}
          onChangeText={text => dispatch(textTyped({ board, text }))}
          onSubmitEditing={finish}
        />
        <Button label="Done" tone="key" icon="check-bold" onPress={finish} />
      </>
    )
  );
}

const styles = StyleSheet.create({
  stages: { flex: 1, gap: space.hair },
  across: { flexDirection: 'row' },
});
