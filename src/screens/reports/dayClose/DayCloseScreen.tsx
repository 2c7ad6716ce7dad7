import {useState, type ReactElement} from 'react';
import {Button, IconButton, Row, Screen, Stack} from '../../../components';
import {addDays} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {PrintSheet} from '../../../printing';
import {useGetDayCloseQuery} from '../../../services/generatedApi';
import {useAppSelector} from '../../../store';
import {selectBusiness} from '../../../sync';
import {DateField} from '../../components/forms/DateField';
import {ReportLoader} from '../components/ReportLoader';
import {createDayCloseDocument} from './dayCloseDocument';
import {DayCloseFigures} from './DayCloseFigures';

export function DayCloseScreen(): ReactElement {
  const {today} = useFormatter();
  const business = useAppSelector(selectBusiness);
  const [day, setDay] = useState(today);
  const [isPrintOpen, setIsPrintOpen] = useState(false);
  const query = useGetDayCloseQuery({day});
  const loadedAt = new Date(query.fulfilledTimeStamp ?? 0).toISOString();
  const printDocument =
    query.currentData && business && createDayCloseDocument(query.currentData, business, loadedAt);

  return (
    <Screen
      title="Day close"
      onRefresh={query.refetch}
      footer={
        printDocument && (
          <Button label="Print" icon="printer-outline" onPress={() => setIsPrintOpen(true)} />
        )
      }>
      <Row align="flex-end">
        <Stack fill>
          <DateField
            label="Day"
            placeholder="Day"
            value={day}
            maximumDate={today}
            onChange={setDay}
          />
        </Stack>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          variant="outlined"
          onPress={() => setDay(addDays(day, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next day"
          variant="outlined"
          isDisabled={day >= today}
          onPress={() => setDay(addDays(day, 1))}
        />
      </Row>
      <ReportLoader query={query}>
        {dayClose => <DayCloseFigures dayClose={dayClose} />}
      </ReportLoader>
      {printDocument && (
        <PrintSheet
          request={{title: 'Day close', documents: [printDocument]}}
          actionLabel="Print day close"
          isOpen={isPrintOpen}
          onClose={() => setIsPrintOpen(false)}
        />
      )}
    </Screen>
  );
}
