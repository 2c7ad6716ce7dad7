import {useEffect, useState, type ReactElement} from 'react';
import type {DeviceOutput} from '../previewPlatform';
import type {PanelProps} from './panelProps';
import {Section} from './Section';

const VISIBLE_OUTPUT_COUNT = 3;

export function OutputSection({platform}: PanelProps): ReactElement {
  const [outputs, setOutputs] = useState<DeviceOutput[]>([]);
  useEffect(
    () =>
      platform.outputs.subscribe(output =>
        setOutputs(previous => [output, ...previous].slice(0, VISIBLE_OUTPUT_COUNT)),
      ),
    [platform],
  );

  return (
    <Section title="Output">
      {outputs.length === 0 && <p>Sounds, opened links and shared text appear here.</p>}
      {outputs.map(({title, detail}, index) => (
        <p key={index} className="output">
          <strong>{title}</strong> {detail}
        </p>
      ))}
    </Section>
  );
}
