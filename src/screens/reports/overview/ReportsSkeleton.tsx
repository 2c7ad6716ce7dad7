import type {ReactElement} from 'react';
import {Row, Skeleton, Stack} from '../../../components';

export function ReportsSkeleton(): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      <Skeleton width="70%" height={18} />
      <Row gap="md">
        <Stack fill>
          <Skeleton height={126} />
        </Stack>
        <Stack fill>
          <Skeleton height={126} />
        </Stack>
      </Row>
      <Skeleton height={340} />
    </Stack>
  );
}
