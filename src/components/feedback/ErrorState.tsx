import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({
  title = "That didn't load",
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-alert-outline"
      tone="danger"
      title={title}
      message={message}
      action={{label: 'Try again', icon: 'refresh', onPress: onRetry}}
    />
  );
}
