import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button, EmptyState, GroupedRow, List, Screen, SectionHeader} from '../../components';
import {selectAttentionCount} from '../../features/pendingChanges';
import {formatCount} from '../../formatting';
import {useAppSelector} from '../../store';
import {useRefresh} from '../../sync/hooks';
import {spacing} from '../../theme';
import {FailedChangesCard} from './components/FailedChangesCard';
import {FailedPhotoCard} from './components/FailedPhotoCard';
import {StatusCard} from './components/StatusCard';
import {WaitingChangeRow, WaitingRow} from './components/WaitingRow';
import {selectSyncItems, type SyncItem} from './syncItems';

function SyncItemContent({item}: {item: SyncItem}): ReactElement {
  switch (item.type) {
    case 'header':
      return <SectionHeader title={item.title} />;
    // The keys stop a recycled card from keeping another item's open confirmation.
    case 'failedChanges':
      return <FailedChangesCard key={item.key} group={item.group} />;
    case 'failedPhoto':
      return <FailedPhotoCard key={item.key} photo={item.photo} />;
    case 'waitingChange':
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <WaitingChangeRow change={item.change} />
        </GroupedRow>
      );
    case 'waitingPhotos':
      return (
        <GroupedRow isFirst={item.isFirst} isLast>
          <WaitingRow
            icon="image-outline"
            title={formatCount(item.photoCount, 'photo')}
            subtitle="Sent after everything else"
          />
        </GroupedRow>
      );
  }
}

function renderItem({item}: {item: SyncItem}): ReactElement {
  const continuesCard = 'isFirst' in item && !item.isFirst;
  return (
    <View style={!continuesCard && styles.spaced}>
      <SyncItemContent item={item} />
    </View>
  );
}

function NothingWaitingState(): ReactElement | null {
  const hasWarning = useAppSelector(state => selectAttentionCount(state) > 0);
  return hasWarning ? null : (
    <EmptyState
      icon="check-all"
      tone="success"
      title="Nothing waiting to send"
      message="Work that you do without a connection is listed here until it reaches your team."
    />
  );
}

export function SyncScreen(): ReactElement {
  const items = useAppSelector(selectSyncItems);
  const refresh = useRefresh();

  return (
    <Screen
      title="Sync"
      layout="fixed"
      footer={<Button label="Sync now" icon="sync" variant="secondary" onPress={refresh} />}>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        onRefresh={refresh}
        ListHeaderComponent={StatusCard}
        ListEmptyComponent={NothingWaitingState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({spaced: {paddingTop: spacing.md}});
