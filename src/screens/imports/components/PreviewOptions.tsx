import {useState, type ReactElement} from 'react';

import {CHANNEL_ICONS, ListRow, MenuSheet, RowGroup, Switch, Text} from '../../../components';
import {ORDER_CHANNELS} from '../../../domain';
import {CHANNEL_LABELS} from '../../../formatting';
import type {StepProps} from './stepProps';

const SWITCH_TEXTS = {
  update_stock: {
    title: 'Update stock too',
    subtitle: 'Replaces the stock of existing products',
  },
  create_products: {
    title: 'Create missing products',
    subtitle: 'Otherwise their orders wait in Orders to match',
  },
};

/** Shows only the options that affect the import of this file. */
export function PreviewOptions({
  draft: {request, preview},
  onChangeOptions,
}: Pick<StepProps, 'draft' | 'onChangeOptions'>): ReactElement | null {
  const [isChoosingChannel, setIsChoosingChannel] = useState(false);
  const {counts} = preview.report;
  const hasColumn = (name: string) =>
    preview.fields.some(({field, header}) => field === name && header);
  const option = request.kind === 'products' ? 'update_stock' : 'create_products';
  const isEnabled = request.options[option] ?? false;
  const hasSwitch =
    isEnabled ||
    counts.waiting > 0 ||
    (hasColumn('stock') && counts.updated + counts.unchanged > 0);
  const hasChannelChoice = request.kind === 'orders' && !hasColumn('channel');
  if (!hasSwitch && !hasChannelChoice) {
    return null;
  }
  return (
    <>
      <RowGroup>
        {hasSwitch && (
          <ListRow
            {...SWITCH_TEXTS[option]}
            control={
              <Switch
                label={SWITCH_TEXTS[option].title}
                value={isEnabled}
                onChange={value => onChangeOptions({[option]: value})}
              />
            }
          />
        )}
        {hasChannelChoice && (
          <ListRow
            title="Channel"
            trailing={<Text color="muted">{CHANNEL_LABELS[preview.channel]}</Text>}
            hasChevron
            onPress={() => setIsChoosingChannel(true)}
          />
        )}
      </RowGroup>
      <MenuSheet
        isOpen={isChoosingChannel}
        title="Where are these orders from?"
        items={ORDER_CHANNELS.map(channel => ({
          label: CHANNEL_LABELS[channel],
          icon: CHANNEL_ICONS[channel],
          onPress: () => onChangeOptions({channel}),
        }))}
        onClose={() => setIsChoosingChannel(false)}
      />
    </>
  );
}
