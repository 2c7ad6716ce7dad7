import {useState, type ReactElement} from 'react';
import {
  Button,
  Row,
  Screen,
  SegmentedControl,
  useIsCompactWidth,
  type Option,
} from '../../../components';
import {getRecentRange} from '../../../features/business/dayRanges';
import {useFormatter} from '../../../features/business/useFormatter';
import {useReports} from '../../../features/reports/useReports';
import type {ScreenProps} from '../../../navigation/routes';
import {ReportLoader} from '../components/ReportLoader';
import {ChannelSection} from './ChannelSection';
import {DriverSection} from './DriverSection';
import {FulfilmentSection} from './FulfilmentSection';
import {ProductSection} from './ProductSection';
import {RangeFields} from './RangeFields';
import {ReportsSkeleton} from './ReportsSkeleton';
import {SalesChartCard} from './SalesChartCard';
import {SalesTotals} from './SalesTotals';

/** The number of days that end today, or a range that the user picks. */
type PeriodChoice = number | 'range';

const DEFAULT_DAY_COUNT = 7;
const INITIAL_RANGE_DAY_COUNT = 14;
const PERIOD_OPTIONS: Option<PeriodChoice>[] = [
  {value: 1, label: 'Today'},
  {value: 7, label: '7 days'},
  {value: 30, label: '30 days'},
  {value: 'range', label: 'Range'},
];

export function ReportsScreen({navigation, route}: ScreenProps<'Reports'>): ReactElement {
  const {today} = useFormatter();
  const isCompact = useIsCompactWidth();
  const [choice, setChoice] = useState<PeriodChoice>(route.params?.dayCount ?? DEFAULT_DAY_COUNT);
  const [pickedRange, setPickedRange] = useState(getRecentRange(INITIAL_RANGE_DAY_COUNT, today));
  const range = choice === 'range' ? pickedRange : getRecentRange(choice, today);
  const query = useReports(range);

  const footer = (
    <Row gap="md">
      <Button
        label="Reorder list"
        icon={isCompact ? undefined : 'cart-outline'}
        variant="secondary"
        fill
        onPress={() => navigation.navigate('ReorderList')}
      />
      <Button
        label="Day close"
        icon={isCompact ? undefined : 'cash-register'}
        fill
        onPress={() => navigation.navigate('DayClose')}
      />
    </Row>
  );

  return (
    <Screen title="Reports" onRefresh={query.refetch} footer={footer}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={choice}
        onChange={setChoice}
      />
      {choice === 'range' && <RangeFields range={range} onChange={setPickedRange} />}
      <ReportLoader query={query} skeleton={<ReportsSkeleton />}>
        {({sales, products, fulfilment, drivers}) => (
          <>
            <SalesTotals report={sales} />
            <SalesChartCard key={range.firstDay + range.lastDay} report={sales} />
            <ChannelSection report={sales} />
            <ProductSection report={products} period={sales.current.period} />
            <FulfilmentSection report={fulfilment} period={sales.current.period} />
            <DriverSection report={drivers} period={sales.current.period} />
          </>
        )}
      </ReportLoader>
    </Screen>
  );
}
