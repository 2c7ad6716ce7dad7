import {useEffect, useRef, useState} from 'react';

/** Sends a request once on mount. A link's token works once, so a repeated effect must not resend it. */
export function useLinkRequest(sendRequest: () => Promise<unknown>): {
  error: unknown;
  onRetry: () => void;
} {
  const [error, setError] = useState<unknown>();
  const hasSent = useRef(false);

  useEffect(() => {
    if (!hasSent.current) {
      hasSent.current = true;
      sendRequest().catch(setError);
    }
  });

  const onRetry = () => {
    hasSent.current = false;
    setError(undefined);
  };
  return {error, onRetry};
}
