import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconTile, ListRow, RowGroup, SectionHeader, type IconName} from '../../../components';
import {MS_PER_DAY} from '../../../domain';
import {useAppSelector} from '../../../store';
import {selectBusiness, selectMembers, selectOrders, selectProducts} from '../../../sync';

/** After this time the steps show only while the catalogue is empty: some owners work alone. */
const ONBOARDING_DURATION_MS = 7 * MS_PER_DAY;

interface FirstStep {
  title: string;
  subtitle: string;
  icon: IconName;
  isDone: boolean;
  onPress: () => void;
}

export function FirstStepsSection(): ReactElement | null {
  const navigation = useNavigation();
  const createdAt = useAppSelector(state => selectBusiness(state)?.created_at ?? '');
  const hasProducts = useAppSelector(state => selectProducts(state).length > 0);
  const hasOrders = useAppSelector(state => selectOrders(state).length > 0);
  const hasTeam = useAppSelector(state => selectMembers(state).length > 1);

  const steps: FirstStep[] = [
    {
      title: 'Add a product',
      subtitle: 'Its name, price and stock',
      icon: 'tag-plus-outline',
      isDone: hasProducts,
      onPress: () => navigation.navigate('ProductForm'),
    },
    {
      title: 'Create an order',
      subtitle: 'Counter, phone or web',
      icon: 'receipt-text-plus-outline',
      isDone: hasOrders,
      onPress: () => navigation.navigate('OrderForm'),
    },
    {
      title: 'Invite your team',
      subtitle: 'Sales, packers, drivers',
      icon: 'account-plus-outline',
      isDone: hasTeam,
      onPress: () => navigation.navigate('InviteMember'),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  const isNewBusiness = Date.now() - Date.parse(createdAt) < ONBOARDING_DURATION_MS;
  if (doneCount === steps.length || (hasProducts && !isNewBusiness)) {
    return null;
  }

  return (
    <>
      <SectionHeader title={`First steps · ${doneCount} of ${steps.length} done`} />
      <RowGroup>
        {steps.map(({icon, isDone, ...step}) =>
          isDone ? (
            <ListRow
              key={step.title}
              title={step.title}
              titleColor="muted"
              subtitle="Done"
              leading={<IconTile icon="check-bold" tone="success" />}
            />
          ) : (
            <ListRow key={step.title} {...step} leading={<IconTile icon={icon} />} hasChevron />
          ),
        )}
      </RowGroup>
    </>
  );
}
