import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  Card,
  Row,
  SectionHeader,
  Stack,
  STATUS_APPEARANCE,
  Text,
  IconTile,
} from '../../../components';
import type {Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {buildTimeline} from '../../../features/orders/orderTimeline';
import {useAppSelector} from '../../../store';
import {selectMemberTable} from '../../../sync';
import {createStyles, spacing} from '../../../theme';

export function OrderTimeline({order}: {order: Order}): ReactElement {
  const styles = useStyles();
  const {formatDateTime} = useFormatter();
  const members = useAppSelector(selectMemberTable);
  const entries = buildTimeline(order, memberId => members.get(memberId ?? '')?.name);

  return (
    <>
      <SectionHeader title="Timeline" />
      <Card role="list" aria-label="Timeline" gap="none">
        {entries.map(({id, status, title, memberName, reason, at}, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={id} accessible role="listitem" gap="md" align="stretch">
              <Stack gap="none" align="center">
                <IconTile {...STATUS_APPEARANCE[status]} size={32} isRound />
                {!isLast && <View style={styles.connector} />}
              </Stack>
              <Stack gap="none" fill style={!isLast && styles.entry}>
                <Row align="flex-start">
                  <Text variant="bodyStrong" fill>
                    {title}
                  </Text>
                  <Text variant="caption" color="muted">
                    {formatDateTime(at)}
                  </Text>
                </Row>
                {memberName ? (
                  <Text variant="caption" color="muted">
                    {memberName}
                  </Text>
                ) : null}
                {reason ? <Text variant="caption">{reason}</Text> : null}
              </Stack>
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = createStyles(({colors}) => ({
  connector: {flex: 1, width: 2, backgroundColor: colors.border},
  entry: {paddingBottom: spacing.md},
}));
