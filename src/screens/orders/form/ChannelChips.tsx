import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {ChipRow, createOptions} from '../../../components';
import {ORDER_CHANNELS} from '../../../domain';
import {changeChannel, type OrderFormValues} from '../../../features/orders/form/orderFormValues';
import {CHANNEL_LABELS} from '../../../formatting';

const CHANNEL_OPTIONS = createOptions(ORDER_CHANNELS, CHANNEL_LABELS);

interface ChannelChipsProps {
  /** Whether choosing a channel also sets the customer name and fulfilment method. */
  appliesDefaults: boolean;
}

export function ChannelChips({appliesDefaults}: ChannelChipsProps): ReactElement {
  const {values, setValues} = useFormikContext<OrderFormValues>();
  return (
    <ChipRow
      label="Channel"
      options={CHANNEL_OPTIONS}
      value={values.channel}
      onChange={channel =>
        setValues(appliesDefaults ? changeChannel(values, channel) : {...values, channel})
      }
    />
  );
}
