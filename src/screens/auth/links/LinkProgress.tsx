import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button, Stack} from '../../../components';
import {convertToApiError} from '../../../services/apiError';
import {getErrorText} from '../../../services/errorText';
import {useTheme} from '../../../theme';
import {AuthLayout} from '../components/AuthLayout';

const FINAL_ERROR_CODES = ['invalid_code', 'wrong_recipient', 'validation_failed'];

interface LinkProgressProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
  onClose: () => void;
}

/** Shows that the request of a link is in flight, or why it failed. */
export function LinkProgress({title, error, onRetry, onClose}: LinkProgressProps): ReactElement {
  const {colors} = useTheme();
  if (!error) {
    return (
      <AuthLayout title={title} subtitle="This takes a moment.">
        <ActivityIndicator aria-label="Loading" size="large" color={colors.link} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      icon="link-variant-off"
      title="That link didn't work"
      subtitle={getErrorText(error)}>
      <Stack>
        {!FINAL_ERROR_CODES.includes(convertToApiError(error).code) && (
          <Button label="Try again" onPress={onRetry} />
        )}
        <Button label="Close" variant="secondary" onPress={onClose} />
      </Stack>
    </AuthLayout>
  );
}
