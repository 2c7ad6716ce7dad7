import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  Avatar,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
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

interface DriverSectionProps {
  report: DriverReport;
  period: ReportPeriod;
}

interface DriverRowProps {
  driver: DriverReport['drivers'][number];
  period: ReportPeriod;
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
      <Touchable
        key={activity}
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
    );
  });

  return (
    <ListRow
      title={name}
      subtitle={`was ${formatNumber(previous.delivery_count)}, ${formatNumber(previous.failure_count)} failed`}
      leading={!isCompact && <Avatar name={name} />}
      control={<Row gap="xs">{outcomeButtons}</Row>}
    />
  );
}

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
});
