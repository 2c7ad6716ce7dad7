import {useCallback, useEffect, useState, type ReactElement} from 'react';
import type {PanelProps} from './panelProps';
import {ScanButton} from './ScanButton';
import {fetchScanTargets, UNKNOWN_TARGET, type ScanTarget} from './scanTargets';
import {Section} from './Section';

const MAX_VISIBLE_TARGET_COUNT = 100;

export function CameraSection({platform}: PanelProps): ReactElement {
  const [targets, setTargets] = useState<ScanTarget[]>([]);
  const [kind, setKind] = useState<ScanTarget['kind']>('product');
  const [query, setQuery] = useState('');

  const loadTargets = useCallback(() => {
    // The request is refused until the user has joined a business.
    fetchScanTargets(platform).then(setTargets, () => setTargets([]));
  }, [platform]);
  useEffect(loadTargets, [loadTargets]);

  const visibleTargets = targets
    .filter(target => target.kind === kind)
    .filter(({name, code}) => `${name} ${code}`.toLowerCase().includes(query.toLowerCase()))
    .slice(0, MAX_VISIBLE_TARGET_COUNT);
  const customTarget = query ? {name: 'Typed code', code: query} : UNKNOWN_TARGET;

  return (
    <div onPointerEnter={loadTargets}>
      <Section title="Camera">
        <p>
          Press a row to hold its barcode in front of the camera. Wait a second before scanning the
          same one again.
        </p>
        <div className="tiles">
          <button aria-pressed={kind === 'product'} onClick={() => setKind('product')}>
            Products
          </button>
          <button aria-pressed={kind === 'order'} onClick={() => setKind('order')}>
            Order labels
          </button>
        </div>
        <input
          type="search"
          aria-label="Search or type a code"
          placeholder="Search or type a code"
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
        <div className="scan-targets">
          {[...visibleTargets, customTarget].map(({name, code}) => (
            <ScanButton key={name + code} camera={platform.camera} name={name} code={code} />
          ))}
        </div>
      </Section>
    </div>
  );
}
