import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetPanel, type SheetContent} from './SheetPanel';

interface SheetEntry {
  id: string;
  content: SheetContent;
  /** False while the sheet slides out with its last content. */
  isOpen: boolean;
}

type UpdateEntries = (update: (entries: SheetEntry[]) => SheetEntry[]) => void;

const SheetHostContext = createContext<UpdateEntries | null>(null);
const IsCoveredContext = createContext(false);

/** True under an open sheet, and inside a sheet that is closing. */
export function useIsCoveredBySheet(): boolean {
  return useContext(IsCoveredContext);
}

/**
 * Draws sheets above the navigators, and hides all but the top one from screen readers. A native
 * Modal cannot do this job, because iOS refuses to present one while another is being dismissed.
 */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const topEntry = entries.filter(entry => entry.isOpen).pop();
  const removeEntry = useCallback(
    (id: string) => setEntries(current => current.filter(entry => entry.id !== id)),
    [],
  );

  return (
    <SheetHostContext value={setEntries}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.app}>
        <IsCoveredContext value={topEntry !== undefined}>{children}</IsCoveredContext>
      </View>
      {entries.map(entry => (
        <IsCoveredContext key={entry.id} value={entry !== topEntry}>
          <SheetPanel {...entry} isTop={entry === topEntry} onRemove={removeEntry} />
        </IsCoveredContext>
      ))}
    </SheetHostContext>
  );
}

/** Shows `content` in the SheetHost for as long as this component is mounted. */
export function SheetPortal({content}: {content: SheetContent}): null {
  const id = useId();
  const updateEntries = useContext(SheetHostContext);
  if (!updateEntries) {
    throw new Error('Sheet must be rendered inside SheetHost');
  }

  useLayoutEffect(() => {
    const openEntry = {id, content, isOpen: true};
    updateEntries(entries =>
      entries.some(entry => entry.id === id)
        ? entries.map(entry => (entry.id === id ? openEntry : entry))
        : [...entries, openEntry],
    );
  }, [id, content, updateEntries]);

  useLayoutEffect(() => {
    return () =>
      updateEntries(entries =>
        entries.map(entry => (entry.id === id ? {...entry, isOpen: false} : entry)),
      );
  }, [id, updateEntries]);

  return null;
}

const styles = StyleSheet.create({app: {flex: 1}});
