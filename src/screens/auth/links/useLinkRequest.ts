import {useEffect, useRef, useState} from 'react';

/** Sends a request once on mount. A link's token works once, so a repeated effect must not resend it. */
export function useLinkRequest(sendRequest: () => Promise<unknown>): {
  error: unknown;
  onRetry: () => Promise<unknown>;
} {
  const [error, setError] = useState<unknown>();
  const hasSent = useRef(false);

  useEffect(() => {
    if (!hasSent.current) {
      hasSent.current = true;
      sendRequest().catch(setError);
    }
  }, [sendRequest]);

  return {error, onRetry: () => sendRequest().catch(setError)};
}
