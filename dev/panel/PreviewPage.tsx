import {useRef, useState, type ReactElement} from 'react';
import {
  buildPhonePath,
  PHONE_SIZES,
  type LaunchOptions,
  type PreviewPlatform,
} from '../previewPlatform';
import {DevPanel} from './DevPanel';

const LARGE_FONT_SCALE = 2;

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [platform, setPlatform] = useState<PreviewPlatform>();
  const [isSmall, setIsSmall] = useState(false);
  const [hasLargeText, setHasLargeText] = useState(false);

  function getPhoneWindow(): typeof window {
    return frameRef.current!.contentWindow!.window;
  }

  function launchApp(options?: LaunchOptions, isTextLarge = hasLargeText): void {
    const fontScale = isTextLarge ? LARGE_FONT_SCALE : undefined;
    getPhoneWindow().location.replace(buildPhonePath({...options, fontScale}));
  }

  function changeTextSize(isTextLarge: boolean): void {
    setHasLargeText(isTextLarge);
    launchApp({}, isTextLarge);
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
          hasLargeText={hasLargeText}
          changeTextSize={changeTextSize}
        />
      )}
    </main>
  );
}
