import {useRef, useState, type ReactElement} from 'react';
import {
  buildPhonePath,
  PHONE_SIZES,
  type LaunchOptions,
  type PreviewPlatform,
} from '../previewPlatform';
import {DevPanel} from './DevPanel';

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [platform, setPlatform] = useState<PreviewPlatform>();
  const [isSmall, setIsSmall] = useState(false);

  function getPhoneWindow(): typeof window {
    return frameRef.current!.contentWindow!.window;
  }

  function launchApp(options?: LaunchOptions): void {
    getPhoneWindow().location.replace(buildPhonePath(options));
  }

  return (
    <main className="preview">
      <div className={isSmall ? 'phone small' : 'phone'}>
        <iframe
          ref={frameRef}
          title="Packrun"
          src={buildPhonePath()}
          style={isSmall ? PHONE_SIZES.small : PHONE_SIZES.regular}
          onLoad={() => setPlatform(getPhoneWindow().previewPlatform)}
        />
      </div>
      {platform && (
        <DevPanel
          platform={platform}
          launchApp={launchApp}
          isSmall={isSmall}
          setIsSmall={setIsSmall}
        />
      )}
    </main>
  );
}
