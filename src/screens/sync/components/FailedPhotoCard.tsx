import type {ReactElement} from 'react';
import {Image, StyleSheet} from 'react-native';

import {getPhotoUrl} from '../../../domain';
import {getErrorText} from '../../../services/errorText';
import {useAppDispatch} from '../../../store';
import {discardPhoto, retryPhoto, type PendingPhoto} from '../../../sync';
import {usePendingPhoto} from '../../../sync/hooks';
import {radius} from '../../../theme';
import {FailureCard} from './FailureCard';

export function FailedPhotoCard({photo}: {photo: PendingPhoto}): ReactElement {
  const dispatch = useAppDispatch();
  const {uri} = usePendingPhoto(getPhotoUrl(photo.id));
  return (
    <FailureCard
      title="Photo"
      reason={getErrorText(photo.error)}
      action={{label: 'Retry', onPress: () => dispatch(retryPhoto(photo.id))}}
      onDiscard={() => dispatch(discardPhoto(photo.id))}>
      {uri !== undefined && (
        <Image alt="The photo that wasn't sent" source={{uri}} style={styles.photo} />
      )}
    </FailureCard>
  );
}

const styles = StyleSheet.create({photo: {height: 120, borderRadius: radius.control}});
