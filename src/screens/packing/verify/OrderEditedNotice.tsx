import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components';
import {selectPackingFingerprint} from '../../../features/packing/packingSelectors';
import {useAppSelector} from '../../../store';
import {spacing} from '../../../theme';
import {useChangeAlert} from '../useChangeAlert';

const MESSAGE = 'This order was just edited. Check the list.';

interface OrderEditedNoticeProps {
  orderId: string;
  onEdited: () => void;
}

export function OrderEditedNotice({
  orderId,
  onEdited,
}: OrderEditedNoticeProps): ReactElement | null {
  const fingerprint = useAppSelector(state => selectPackingFingerprint(state, orderId));
  const [seenFingerprint, setSeenFingerprint] = useState(fingerprint);
  const isEdited = fingerprint !== seenFingerprint;
  useChangeAlert(fingerprint, MESSAGE);

  useEffect(() => {
    if (isEdited) {
      onEdited();
    }
  }, [fingerprint, isEdited, onEdited]);

  if (!isEdited) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Banner
        icon="pencil-outline"
        message={MESSAGE}
        action={{label: 'Got it', onPress: () => setSeenFingerprint(fingerprint)}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
