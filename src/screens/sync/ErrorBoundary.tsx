import {Component, type ReactElement, type ReactNode} from 'react';

import {EmptyState} from '../../components';
import {useAppDispatch} from '../../store';
import {restartSync} from '../../sync';
import {StandaloneScreen} from './components/StandaloneScreen';

// Reads no selector, because the error may have come from one.
function CrashScreen({onRestarted}: {onRestarted: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const restartApp = () => dispatch(restartSync()).then(onRestarted);
  return (
    <StandaloneScreen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your work is saved on this phone, including anything that hasn't been sent yet."
        action={{label: 'Restart Packrun', icon: 'restart', onPress: restartApp}}
      />
    </StandaloneScreen>
  );
}

/** A restart reloads the queue and the cache from storage, and remounts the children. */
export class ErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestarted={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
