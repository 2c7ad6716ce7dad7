import type {ReactElement} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {Text} from '../../../components';
import {
  describeChange,
  listChangeDetails,
  type ChangeDetail,
  type FailureGroup,
} from '../../../features/pendingChanges';
import {useAppSelector} from '../../../store';
import type {PendingChange} from '../../../sync';
import {DetailBox} from './DetailBox';

function areDetailsEqual(left: ChangeDetail[], right: ChangeDetail[]): boolean {
  return (
    left.length === right.length &&
    left.every((detail, index) => shallowEqual(detail, right[index]))
  );
}

function LabelledValue({label, value}: {label: string; value: string}): ReactElement {
  return (
    <Text variant="caption" color="muted">
      {label}: <Text variant="captionStrong">{value}</Text>
    </Text>
  );
}

function Detail({detail, hasLabel}: {detail: ChangeDetail; hasLabel: boolean}): ReactElement {
  const {label, enteredText, currentText} = detail;
  if (currentText === undefined) {
    return <LabelledValue label={label} value={enteredText} />;
  }
  return (
    <View accessible>
      {hasLabel && (
        <Text variant="captionStrong" color="muted">
          {label}
        </Text>
      )}
      <LabelledValue label="Yours" value={enteredText} />
      <LabelledValue label="Now" value={currentText} />
    </View>
  );
}

function ChangeTitle({change}: {change: PendingChange}): ReactElement {
  const title = useAppSelector(state => describeChange(state, change));
  return <Text variant="captionStrong">{title}</Text>;
}

export function ChangeDetails({group, title}: {group: FailureGroup; title: string}): ReactElement {
  const details = useAppSelector(state => listChangeDetails(state, group.first), areDetailsEqual);
  return (
    <>
      <DetailBox
        items={details}
        renderItem={(detail, index) => (
          <Detail key={index} detail={detail} hasLabel={!title.startsWith(detail.label)} />
        )}
      />
      <DetailBox
        title="Also not saved"
        items={group.others}
        renderItem={change => <ChangeTitle key={change.id} change={change} />}
      />
    </>
  );
}
