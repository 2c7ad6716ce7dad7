import {useEffect, useRef, type RefObject} from 'react';
import type {BarcodeCamera, BarcodeCameraProps, BarcodeRead} from '../../src/platform';

const FRAME_INTERVAL_MS = 150;

export interface FakeCameraControls {
  /** Reports the code now and on every later frame, until `clearView`. */
  holdInView(value: string, format?: string): void;
  clearView(): void;
  /** Reports the code in a single frame. */
  showOnce(value: string, format?: string): void;
  failToStart(): void;
  getMountedCount(): number;
  isTorchOn(): boolean;
}

export function createFakeCamera(): {Camera: BarcodeCamera; controls: FakeCameraControls} {
  const mountedCameras = new Set<RefObject<BarcodeCameraProps>>();
  let codeInView: BarcodeRead | null = null;

  function Camera(props: BarcodeCameraProps): null {
    const propsRef = useRef(props);
    useEffect(() => {
      propsRef.current = props;
    });
    useEffect(() => {
      mountedCameras.add(propsRef);
      const timer = setInterval(() => {
        if (codeInView) {
          propsRef.current.onRead(codeInView);
        }
      }, FRAME_INTERVAL_MS);
      return () => {
        mountedCameras.delete(propsRef);
        clearInterval(timer);
      };
    }, []);
    return null;
  }

  function showOnce(value: string, format?: string): void {
    mountedCameras.forEach(camera => camera.current.onRead({value, format}));
  }

  return {
    Camera,
    controls: {
      holdInView(value, format) {
        codeInView = {value, format};
        showOnce(value, format);
      },
      clearView() {
        codeInView = null;
      },
      showOnce,
      failToStart: () => mountedCameras.forEach(camera => camera.current.onError()),
      getMountedCount: () => mountedCameras.size,
      isTorchOn: () => [...mountedCameras].some(camera => camera.current.isTorchOn),
    },
  };
}
