import {useEffect, useState, type ReactElement} from 'react';
import {usePlatform, type BarcodeRead} from '../../platform';
import {createReadDeduplicator} from '../readDeduplicator';
import {ViewfinderButton} from './ViewfinderButton';

export interface CameraPreviewProps {
  /** Called once each time a code enters the view. */
  onRead: (read: BarcodeRead) => void;
  onError: () => void;
}

export function CameraPreview({onRead, onError}: CameraPreviewProps): ReactElement {
  const {Camera} = usePlatform();
  // Android ignores a torch mode set before the camera is bound, so every mount starts with it off.
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [deduplicator] = useState(createReadDeduplicator);
  useEffect(() => () => deduplicator.reset(), [deduplicator]);

  const handleRead = (read: BarcodeRead) => {
    if (deduplicator.registerRead(read.value)) {
      onRead(read);
    }
  };

  return (
    <>
      <Camera isTorchOn={isTorchOn} onRead={handleRead} onError={onError} />
      <ViewfinderButton
        icon="flashlight"
        label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
        edge="top"
        isActive={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
}
