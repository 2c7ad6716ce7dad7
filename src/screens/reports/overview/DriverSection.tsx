import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Avatar,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  Stack,
  Text,
  Touchable,
  useIsCompactWidth,
} from '../../../components';
import {formatNumber} from '../../../formatting';
import type {DriverReport, ReportPeriod} from '../../../services/generatedApi';
import {radius, spacing, useTheme} from '../../../theme';
import {useOpenPeriodOrders} from '../useOpenPeriodOrders';

const OUTCOMES = [
  {label: 'Delivered', activity: 'delivery', field: 'delivery_count', tone: 'success'},
  {label: 'Failed', activity: 'failure', field: 'failure_count', tone: 'danger'},
] as const;

type DriverFigures = DriverReport['drivers'][number];

interface DriverSectionProps {
  report: DriverReport;
  period: ReportPeriod;
}

interface DriverRowProps {
  driver: DriverFigures;
  period: ReportPeriod;
}

function describeSuccessRate({delivery_count, failure_count}: DriverFigures['current']): string {
  const attemptCount = delivery_count + failure_count;
  return attemptCount > 0
    ? `${Math.floor((delivery_count * 100) / attemptCount)}% delivered`
    : 'No deliveries';
}

export function DriverSection({
  report: {drivers},
  period,
}: DriverSectionProps): ReactElement | null {
  if (drivers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Drivers" />
      <RowGroup>
        {drivers.map(driver => (
          <DriverRow key={driver.member_id} driver={driver} period={period} />
        ))}
      </RowGroup>
    </>
  );
}

function DriverRow({
  driver: {member_id, name, current, previous},
  period,
}: DriverRowProps): ReactElement {
  const {tones} = useTheme();
  const isCompact = useIsCompactWidth();
  const openOrders = useOpenPeriodOrders(period);

  const outcomeButtons = OUTCOMES.map(({label, activity, field, tone}) => {
    const count = formatNumber(current[field]);
    const countTone = current[field] > 0 ? tone : 'neutral';
    return (
      <Stack key={activity} gap="xxs">
        <Touchable
          aria-label={`${count} ${label}, ${name}`}
          onPress={() => openOrders(`${name}: ${label}`, {activity, activityMemberId: member_id})}
          style={[styles.outcome, {backgroundColor: tones[countTone].tint}]}>
          <Text variant="bodyStrong" color={countTone}>
            {count}
          </Text>
          <Text variant="small" color={countTone}>
            {label}
          </Text>
        </Touchable>
        <Text variant="small" color="muted" align="center">
          was {formatNumber(previous[field])}
        </Text>
      </Stack>
    );
  });

  return (
    <ListRow
      title={name}
      subtitle={describeSuccessRate(current)}
      leading={!isCompact && <Avatar name={name} />}
      control={
        <Row gap="xs" style={styles.outcomes}>
          {outcomeButtons}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  outcomes: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  outcome: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
});
