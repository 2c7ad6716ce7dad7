import type {ReactElement} from 'react';
import {Banner} from '../../../components';
import {formatCount} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectUnsentCount} from '../../../sync';

export function UnsentWorkWarning({consequence}: {consequence: string}): ReactElement | null {
  const unsentCount = useAppSelector(selectUnsentCount);
  return unsentCount > 0 ? (
    <Banner
      tone="warning"
      title={`${formatCount(unsentCount, 'change')} not sent yet`}
      message={consequence}
    />
  ) : null;
}
