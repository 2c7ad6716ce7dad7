import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getInitials, Row, Stack, Text} from '../components';
import {ROLE_LABELS} from '../formatting';
import {useAppSelector} from '../store';
import {selectBusiness, selectCurrentMember} from '../sync';
import {createStyles, radius, spacing} from '../theme';

export function DrawerHeader(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const businessName = useAppSelector(selectBusiness)?.name ?? 'Packrun';
  const member = useAppSelector(selectCurrentMember);
  return (
    <Stack style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
      <Row justify="space-between">
        <View aria-hidden style={styles.logo}>
          <Text variant="subheading" allowFontScaling={false} style={styles.initials}>
            {getInitials(businessName)}
          </Text>
        </View>
        {member && (
          <View style={styles.role}>
            <Text variant="smallStrong" color="onSolid">
              {ROLE_LABELS[member.role]}
            </Text>
          </View>
        )}
      </Row>
      <Stack gap="xxs">
        <Text variant="subheading" color="onSolid" numberOfLines={2}>
          {businessName}
        </Text>
        <Text variant="caption" color="onSolid" numberOfLines={1}>
          {member?.email}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.header,
  },
  logo: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onSolid,
  },
  initials: {color: colors.header},
  role: {
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.solidOverlay,
  },
}));
