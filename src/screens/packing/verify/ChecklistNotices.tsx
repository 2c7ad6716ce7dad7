import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Banner, Stack} from '../../../components';
import {selectOrderNote, selectOtherPacker} from '../../../features/packing/packingSelectors';
import {useAppSelector} from '../../../store';
import {spacing} from '../../../theme';

export function ChecklistNotices({orderId}: {orderId: string}): ReactElement | null {
  const note = useAppSelector(state => selectOrderNote(state, orderId));
  const packer = useAppSelector(state => selectOtherPacker(state, orderId, 'packing'));
  if (!note && !packer) {
    return null;
  }
  return (
    <Stack gap="sm" style={styles.notices}>
      {note ? <Banner tone="warning" icon="note-text-outline" message={note} /> : null}
      {packer && (
        <Banner icon="account-outline" message={`Started by ${packer.name}. Use their parcel.`} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({notices: {paddingBottom: spacing.md}});
