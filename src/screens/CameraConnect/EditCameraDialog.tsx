import { useState } from 'react';
import { Dialog } from '../../component/Dialog';
import { forgetCamera, renameCamera } from '../../store/camera/manage';
import type { CameraSource } from '../../store/camera/model/cameras';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageOf } from '../../store/lib/errors';
import { RenameDialog } from '../shared/RenameDialog';

export function EditCameraDialog({ camera, onClose }: { camera: CameraSource; onClose(): void }) {
  const dispatch = useAppDispatch();
  const isKnown = useAppSelector(state => camera.id in state.cameraList.known);
  const [forgetting, setForgetting] = useState(false);
  const [failure, setFailure] = useState<string>();

  const forget = () =>
    dispatch(forgetCamera(camera)).then(onClose, reason =>
      setFailure(`The camera was not forgotten. ${messageOf(reason)}`),
    );

  return forgetting ? (
    <Dialog
      title={`Forget ${camera.name}?`}
      message="Its name, its address and any password are removed from this tablet. Your photos stay."
      warning={failure}
      confirm={{ label: 'Forget', tone: 'danger', onPress: forget }}
      onCancel={onClose}
    />
  ) : (
    <RenameDialog
      heading="Camera"
      field="Name"
      title={camera.name}
      other={
        isKnown
          ? { label: 'Forget', tone: 'danger', onPress: () => setForgetting(true) }
          : undefined
      }
      onRename={name => dispatch(renameCamera(camera, name))}
      onClose={onClose}
    />
  );
}
