import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../component/Button';
import { Column } from '../../component/Column';
import { Label } from '../../component/Label';
import { LabelledField } from '../../component/LabelledField';
import { Notice } from '../../component/Notice';
import { ProgressRing } from '../../component/ProgressRing';
import { Sheet } from '../../component/Sheet';
import type { Making } from '../../store/export/model/making';
import { shareMadeFile } from '../../store/export/share';
import { useAppDispatch } from '../../store/hooks';
import { messageOf } from '../../store/lib/errors';
import type { MadeFile } from '../../store/library/model/madeFile';
import { parseTitle } from '../../store/library/model/titles';
import type { Problem } from '../../store/notices/noticesSlice';
import type { AppThunk } from '../../store/types';
import { space } from '../../theme';
import { selectionSent } from './useSelection';

interface Props {
  /** What is made, as a noun in the sheet's sentences. */
  kind: string;
  title: string;
  suggestedName: string;
  /** Why it cannot be made, if so. */
  refusal: string | undefined;
  /** Resolves with null if it was cancelled. */
  make(making: Making): AppThunk<Promise<MadeFile | null>>;
  /** Each step draws the sheet again, on the thread that does the work. */
  progressSteps: number;
  /** What the file will hold. */
  children(isMaking: boolean): ReactNode;
}

/** Names a file, makes it, and hands it to the share sheet or the Upload sheet. */
export function FileSheet(props: Props) {
  const { kind, title, suggestedName, refusal, make, progressSteps, children } = props;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [text, setText] = useState(suggestedName);
  const [nameError, setNameError] = useState<string>();
  const [progress, setProgress] = useState<number | null>(null);
  const [problem, setProblem] = useState<Problem>();
  const work = useRef<AbortController | null>(null);
  const cancel = () => work.current?.abort();
  useEffect(() => cancel, []);

  const makeAnd = async (send: (file: MadeFile) => unknown) => {
    const { value: name, error } = parseTitle(text);
    setNameError(error);
    if (name === undefined || work.current) {
      return;
    }
    const { signal } = (work.current = new AbortController());
    const onProgress = (done: number) =>
      setProgress(Math.floor(done * progressSteps) / progressSteps);
    Keyboard.dismiss();
    setProblem(undefined);
    setProgress(0);
    const file = await dispatch(make({ name, onProgress, signal })).catch(reason =>
      setProblem({ title: `The ${kind} was not made`, detail: messageOf(reason) }),
    );
    setProgress(null);
    if (file) {
      dispatch(selectionSent());
      await send(file);
    }
    work.current = null;
  };
  const share = (file: MadeFile) =>
    dispatch(shareMadeFile(file)).catch(reason =>
      setProblem({ title: 'Sharing failed', detail: messageOf(reason) }),
    );
  const upload = (file: MadeFile) =>
    navigation.dispatch(StackActions.replace('UploadSheet', { file }));

  return (
    <Sheet title={title} onClose={navigation.goBack}>
      <Column>
        {refusal ? (
          <Notice title={`This ${kind} cannot be made`} detail={refusal} />
        ) : (
          <>
            <View style={styles.about}>
              <LabelledField
                name="Name"
                value={text}
                error={nameError}
                readOnly={progress !== null}
                onChangeText={next => {
                  setText(next);
                  setNameError(undefined);
                }}
              />
              {children(progress !== null)}
            </View>
            {problem && <Notice {...problem} />}
            {progress === null ? (
              <View style={styles.row}>
                <View style={styles.wide}>
                  <Button label="Share" icon="share-variant" onPress={() => makeAnd(share)} />
                </View>
                <View style={styles.wide}>
                  <Button label="Upload" icon="cloud-upload" onPress={() => makeAnd(upload)} />
                </View>
              </View>
            ) : (
              <View style={styles.row}>
                <ProgressRing name={title} progress={progress} icon="file-outline" color="action" />
                <Label kind="label" role="status" aria-live="polite" style={styles.wide}>
                  {`Making the ${kind}…`}
                </Label>
                <Button label="Cancel" tone="plain" onPress={cancel} />
              </View>
            )}
          </>
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  wide: { flex: 1 },
});
