import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {Button} from '../buttons/Button';
import type {Action} from '../buttons/action';
import {Text} from '../Text';
import {Row} from './Stack';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({title, action}: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <Text role="heading" variant="overline" color="muted" fill>
        {title}
      </Text>
      {action && <Button {...action} variant="link" size="small" style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: spacing.sm, paddingLeft: spacing.xs},
  // The touch target overlaps the gaps around the header instead of making it taller.
  action: {marginVertical: -14},
});
