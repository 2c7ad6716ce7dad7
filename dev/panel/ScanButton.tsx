import type {ReactElement} from 'react';
import type {FakeCameraControls} from '../fakes/fakeCamera';

interface ScanButtonProps {
  camera: FakeCameraControls;
  name: string;
  code: string;
}

/** Keeps `code` in front of the camera for as long as the button is pressed. */
export function ScanButton({camera, name, code}: ScanButtonProps): ReactElement {
  return (
    <button
      className="scan-target"
      onPointerDown={() => camera.holdInView(code)}
      onPointerLeave={camera.clearView}
      onClick={() => {
        // A key press has no pointer events.
        camera.showOnce(code);
        camera.clearView();
      }}>
      <span>{name}</span>
      <code>{code}</code>
    </button>
  );
}
