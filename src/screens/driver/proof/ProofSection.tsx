import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Row, SectionHeader, Sheet, Stack, Text} from '../../../components';
import type {DeliveryProof, Order} from '../../../domain';
import {useFormatter} from '../../../features/business/useFormatter';
import {Photo} from '../../../features/photos';
import {joinDetails} from '../../../formatting';
import {useAppSelector} from '../../../store';
import {selectMemberById} from '../../../sync';
import {radius} from '../../../theme';
import {ProofTile} from './ProofTile';
import {Signature} from './Signature';

export function ProofSection({order}: {order: Order}): ReactElement | null {
  const proofs = order.proofs.filter(
    proof => proof.recipient_name ?? proof.photo_url ?? proof.signature_path,
  );
  if (proofs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Proof of delivery" />
      {proofs.map((proof, index) => (
        <ProofCard key={index} proof={proof} />
      ))}
    </>
  );
}

function ProofCard({proof}: {proof: DeliveryProof}): ReactElement {
  const {recipient_name, photo_url, signature_path} = proof;
  const {formatDateTime} = useFormatter();
  const member = useAppSelector(state => selectMemberById(state, proof.member_id));
  const [isEnlarged, setIsEnlarged] = useState(false);
  const enlargeProof = () => setIsEnlarged(true);

  return (
    <Card>
      <Stack gap="xxs">
        {recipient_name ? <Text variant="bodyStrong">Received by {recipient_name}</Text> : null}
        <Text variant="caption" color="muted">
          {joinDetails(member?.name, formatDateTime(proof.at))}
        </Text>
      </Stack>
      {(photo_url ?? signature_path) !== null && (
        <Row>
          {photo_url !== null && (
            <ProofTile label="View photo" icon="image-outline" onPress={enlargeProof}>
              <Photo
                url={photo_url}
                label="Delivery photo"
                size="thumbnail"
                style={StyleSheet.absoluteFill}
              />
            </ProofTile>
          )}
          {signature_path !== null && (
            <ProofTile label="View signature" icon="draw" onPress={enlargeProof}>
              <Signature path={signature_path} />
            </ProofTile>
          )}
        </Row>
      )}
      <Sheet isOpen={isEnlarged} title="Proof of delivery" onClose={() => setIsEnlarged(false)}>
        {photo_url !== null && (
          <Photo url={photo_url} label="Delivery photo" size="full" style={styles.photo} />
        )}
        {signature_path !== null && (
          <Card>
            <View style={styles.signature}>
              <Signature path={signature_path} />
            </View>
          </Card>
        )}
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {aspectRatio: 1, borderRadius: radius.card},
  signature: {height: 160},
});
