import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {usePlatform} from '../../platform';
import type {PrintJob} from './printJob';
import {PrintQueue} from './PrintQueue';

const PrintQueueContext = createContext<PrintQueue | null>(null);

export function PrintQueueProvider({children}: {children: ReactNode}): ReactElement {
  const platform = usePlatform();
  const [queue] = useState(() => new PrintQueue(platform));

  // Android can destroy the activity while the process, and its socket, live on.
  useEffect(() => () => queue.dispose(), [queue]);

  return <PrintQueueContext value={queue}>{children}</PrintQueueContext>;
}

export function usePrintQueue(): PrintQueue {
  const queue = useContext(PrintQueueContext);
  if (!queue) {
    throw new Error('usePrintQueue must be called inside PrintQueueProvider');
  }
  return queue;
}

/** Returns the jobs that are waiting, being sent or failed. */
export function usePrintJobs(): PrintJob[] {
  const queue = usePrintQueue();
  return useSyncExternalStore(queue.subscribe, queue.getJobs);
}
