import type {ReactElement} from 'react';
import {PREVIEW_BASE_PATH} from '../previewPlatform';
import {CameraSection} from './CameraSection';
import {DeviceSection} from './DeviceSection';
import {MailSection} from './MailSection';
import {OutputSection} from './OutputSection';
import type {PanelProps} from './panelProps';
import {PrinterSection} from './PrinterSection';
import {SignInSection} from './SignInSection';

export function DevPanel(props: PanelProps): ReactElement {
  return (
    <aside className="panel" aria-label="Dev panel">
      <header>
        <h1>Packrun dev panel</h1>
        <a href={PREVIEW_BASE_PATH} target="_blank">
          Open a second phone
        </a>
      </header>
      <div className="column">
        <SignInSection {...props} />
        <DeviceSection {...props} />
        <MailSection {...props} />
      </div>
      <div className="column">
        <CameraSection {...props} />
        <OutputSection {...props} />
        <PrinterSection {...props} />
      </div>
    </aside>
  );
}
