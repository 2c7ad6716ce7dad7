import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

export function NotAllowedState(): ReactElement {
  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      title="Not allowed for your role"
      message="Ask an Admin of your business if you need this."
    />
  );
}
