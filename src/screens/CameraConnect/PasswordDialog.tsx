import { useState } from 'react';
import { Dialog } from '../../component/Dialog';
import { LabelledField } from '../../component/LabelledField';
import {
  connectRequested,
  problemDismissed,
  type CameraProblem,
  type ConnectTarget,
} from '../../store/camera/connectionSlice';
import { useAppDispatch } from '../../store/hooks';
import { INVISIBLE } from '../../store/lib/numbers';
import { problemWords } from '../shared/problemWords';

const MAX_LENGTH = 256;

/** A refused password brings it up again, and says so. */
export function PasswordDialog({
  problem,
  target,
}: {
  problem: CameraProblem;
  target: ConnectTarget;
}) {
  const dispatch = useAppDispatch();
  const refused = 'login' in target ? target.login : undefined;
  const [user, setUser] = useState(refused?.user ?? '');
  const [password, setPassword] = useState('');
  const { title, detail } = problemWords(problem);

  const connect = () => {
    const login = { user: user.replace(INVISIBLE, '').trim(), password };
    dispatch(connectRequested(target.kind === 'wired' ? target : { ...target, login }));
  };

  const exact = { autoCapitalize: 'none', autoCorrect: false, onSubmitEditing: connect } as const;
  return (
    <Dialog
      title={title}
      message={detail}
      warning={refused && 'The camera refused that user name or password.'}
      confirm={{ label: 'Connect', onPress: connect }}
      onCancel={() => dispatch(problemDismissed())}
    >
      <LabelledField
        {...exact}
        name="User name"
        value={user}
        error={undefined}
        maxLength={MAX_LENGTH}
        autoFocus={!refused}
        onChangeText={setUser}
      />
      <LabelledField
        {...exact}
        secureTextEntry
        name="Password"
        value={password}
        error={undefined}
        maxLength={MAX_LENGTH}
        autoFocus={Boolean(refused)}
        onChangeText={setPassword}
      />
    </Dialog>
  );
}
