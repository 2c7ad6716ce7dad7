import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {
  Icon,
  IconButton,
  Screen,
  Stack,
  Text,
  useIsCompactWidth,
  type IconName,
} from '../../../components';
import {createStyles, spacing} from '../../../theme';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  icon?: IconName;
  onBack?: () => void;
  /** Sits at the bottom of the screen, or below the content when that scrolls. */
  footnote?: ReactNode;
  children?: ReactNode;
}

/** The branded frame of every screen that is shown outside a business. */
export function AuthLayout({
  title,
  subtitle,
  icon = 'package-variant-closed-check',
  onBack,
  footnote,
  children,
}: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const isCompact = useIsCompactWidth();
  return (
    <Screen>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="arrow-left" label="Back" variant="outlined" onPress={onBack} />
        </View>
      )}
      <Stack justify="center" style={styles.content}>
        <Stack gap="xs" align="center" style={styles.introduction}>
          <View style={[styles.logo, isCompact && styles.compactLogo]}>
            <Icon name={icon} size={isCompact ? 32 : 48} color="onSolid" />
          </View>
          <Text
            role="heading"
            variant="title"
            align="center"
            style={!isCompact && styles.largeTitle}>
            {title}
          </Text>
          <Text color="muted" align="center" style={styles.subtitle}>
            {subtitle}
          </Text>
        </Stack>
        {children}
      </Stack>
      {footnote}
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  back: {position: 'absolute', top: spacing.lg, left: spacing.lg, zIndex: 1},
  content: {flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center'},
  introduction: {marginBottom: spacing.sm},
  logo: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: 24,
    backgroundColor: colors.primary,
  },
  compactLogo: {padding: spacing.md, borderRadius: 18},
  largeTitle: {maxWidth: '100%', fontSize: 28, lineHeight: 34},
  subtitle: {maxWidth: '100%'},
}));
