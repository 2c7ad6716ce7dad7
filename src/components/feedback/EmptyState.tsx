import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type Tone} from '../../theme';
import type {Action} from '../buttons/action';
import {Button} from '../buttons/Button';
import {IconTile} from '../display/IconTile';
import type {IconName} from '../Icon';
import {Stack} from '../layout/Stack';
import {useIsCompactWidth} from '../layout/useIsCompactWidth';
import {Text} from '../Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactWidth();
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={isCompact ? 72 : 104} isRound />
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="link" size="small" />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg},
  text: {width: '100%', maxWidth: 320},
  action: {paddingHorizontal: spacing.xl},
});
