import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GroupedRow, SectionHeader, type Action} from '../../../components';
import type {Order} from '../../../domain';
import {spacing} from '../../../theme';

interface Section {
  title: string;
  action?: Action;
  orders: Order[];
  renderOrder: (order: Order, index: number) => ReactElement;
}

interface SectionRowProps {
  section: Section;
  order: Order;
  index: number;
}

/** Flattens sections for one virtualised list. An empty section has no rows, and so no heading. */
export function listSectionRows(sections: Section[]): SectionRowProps[] {
  return sections.flatMap(section =>
    section.orders.map((order, index) => ({section, order, index})),
  );
}

export function SectionRow({section, order, index}: SectionRowProps): ReactElement {
  return (
    <>
      {index === 0 && (
        <View style={styles.header}>
          <SectionHeader title={section.title} action={section.action} />
        </View>
      )}
      <GroupedRow isFirst={index === 0} isLast={index === section.orders.length - 1}>
        {section.renderOrder(order, index)}
      </GroupedRow>
    </>
  );
}

const styles = StyleSheet.create({header: {paddingVertical: spacing.md}});
