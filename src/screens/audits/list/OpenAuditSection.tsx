import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {
  Button,
  Card,
  IconTile,
  PendingTag,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import type {Audit} from '../../../domain';
import {selectOpenAudits} from '../../../features/audits/auditSelectors';
import {formatCount, joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectIsPending, selectMemberById} from '../../../sync';
import {useAuditDate} from '../useAuditDate';

interface OpenAuditSectionProps {
  /** Gives "Continue counting" the primary button style. */
  isMainAction?: boolean;
}

export function OpenAuditSection({isMainAction}: OpenAuditSectionProps): ReactElement | null {
  const audits = useAppSelector(selectOpenAudits);
  if (audits.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={audits.length === 1 ? 'Open audit' : 'Open audits'} />
      {audits.map(audit => (
        <OpenAuditCard key={audit.id} audit={audit} isMainAction={isMainAction} />
      ))}
    </>
  );
}

function OpenAuditCard({
  audit,
  isMainAction,
}: OpenAuditSectionProps & {audit: Audit}): ReactElement {
  const navigation = useNavigation();
  const startedDate = useAuditDate(audit);
  const startedByMember = useAppSelector(state => selectMemberById(state, audit.started_by));
  const isPending = useAppSelector(state => selectIsPending(state, audit.id));
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="clipboard-list-outline" size={44} />
        <Stack gap="xxs" fill>
          <Row wrap justify="space-between">
            <Text variant="subheading">{formatCount(audit.counts.length, 'product')} counted</Text>
            {isPending && <PendingTag />}
          </Row>
          <Text variant="caption" color="muted">
            {joinDetails(startedByMember?.name, startedDate)}
          </Text>
        </Stack>
      </Row>
      <Button
        label="Continue counting"
        icon="barcode-scan"
        variant={isMainAction ? 'primary' : 'secondary'}
        onPress={() => navigation.navigate('Audit', {auditId: audit.id})}
      />
    </Card>
  );
}
