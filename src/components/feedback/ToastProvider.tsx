import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast, type ToastContent} from './Toast';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

type ShowToast = (message: string, options?: Omit<ToastContent, 'message'>) => void;

const ToastContext = createContext<ShowToast | null>(null);

function getDuration({tone = 'success', action}: ToastContent): number {
  return tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS;
}

export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, options) => {
    setToast({message, ...options});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), getDuration(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** Returns a stable function that shows a message and announces it to screen readers. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside ToastProvider');
  }
  return showToast;
}
