import type {ReactElement} from 'react';
import {Button, Icon, Row, Stack, Text, Touchable, useIsCompactWidth} from '../../components';
import {COMPACT_MAX_FONT_SCALE, createStyles, radius, spacing} from '../../theme';
import type {ScanResult} from '../scan';

const STATUS_ICONS = {success: 'check-circle', error: 'alert-circle'} as const;

export function ScanResultBanner({result}: {result: ScanResult}): ReactElement {
  const {status, title, detail, action, secondaryAction} = result;
  const styles = useStyles();
  const isCompact = useIsCompactWidth();

  return (
    <Row style={[styles.banner, styles[status], isCompact && styles.compact]}>
      <Icon name={STATUS_ICONS[status]} size={isCompact ? 22 : 28} color="onSolid" />
      <Stack accessible role={status === 'error' ? 'alert' : 'status'} gap="none" fill>
        <Text
          variant={isCompact ? 'bodyStrong' : 'subheading'}
          color="onSolid"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color="onSolid"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            numberOfLines={3}>
            {detail}
          </Text>
        )}
      </Stack>
      {secondaryAction && (
        <Touchable
          aria-label={secondaryAction.label}
          onPress={() => secondaryAction.onPress()}
          style={styles.secondaryAction}>
          <Icon name={secondaryAction.icon} color="onSolid" />
        </Touchable>
      )}
      {action && <Button {...action} variant="onSolid" size="small" style={styles.action} />}
    </Row>
  );
}

export function ScanHintBanner({hint}: {hint: string}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={[styles.banner, styles.hint]}>
      <Icon name="barcode-scan" size={24} color="primary" />
      <Text
        variant="bodyStrong"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        fill>
        {hint}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({colors, tones}) => ({
  banner: {minHeight: 64, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg},
  compact: {paddingHorizontal: spacing.md},
  success: {backgroundColor: colors.successSolid},
  error: {backgroundColor: colors.dangerSolid},
  hint: {backgroundColor: tones.primary.tint},
  action: {maxWidth: '48%'},
  secondaryAction: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.solidOverlay,
  },
}));
