import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressButton, waitForNavigators} from '../testing/interactions';
import {renderScreen} from '../testing/renderScreen';
import {navigateToTab} from './navigateToTab';

// Reanimated reveals the drawer on the UI thread, which Jest does not run.
const IN_DRAWER = {includeHiddenElements: true};

test.each([
  {role: 'admin', expected: ['Home', 'Orders', 'Scan', 'Catalogue', 'Dispatch']},
  {role: 'manager', expected: ['Home', 'Orders', 'Scan', 'Catalogue', 'Dispatch']},
  {role: 'sales', expected: ['Home', 'Orders', 'Scan', 'Catalogue']},
  {role: 'warehouse', expected: ['Home', 'Orders', 'Scan', 'Catalogue']},
  {role: 'driver', expected: ['Home', 'Orders', 'Scan']},
] as const)('shows the tabs of the $role role', async ({role, expected}) => {
  await renderScreen('Home', {role});

  expect(screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel)).toEqual(expected);
});

test('opens a screen from the drawer', async () => {
  const {navigation} = await renderScreen('Home');
  await pressButton('Open menu');

  fireEvent.press(screen.getByLabelText('Printers', IN_DRAWER));
  await act(waitForNavigators);

  expect(navigation.getCurrentRoute()?.name).toBe('Printers');
});

test('omits drawer items whose screens the role cannot open', async () => {
  await renderScreen('Home', {role: 'sales'});

  await pressButton('Open menu');

  expect(screen.queryByLabelText('Team', IN_DRAWER)).toBeNull();
});

test('omits drawer groups that have no item for the role', async () => {
  await renderScreen('Home', {role: 'warehouse'});

  await pressButton('Open menu');

  const headings = screen.getAllByText(/^(Stockroom|Business|Data|Set-up)$/, IN_DRAWER);
  expect(headings.map(heading => heading.props.children)).toEqual(['Stockroom', 'Set-up']);
});

test('shows the not-allowed state for a screen that the role cannot open', async () => {
  await renderScreen('OrderForm', {role: 'warehouse'});

  expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
});

test('navigateToTab closes the screens above the tabs', async () => {
  const {navigation} = await renderScreen('OrderForm');

  await act(async () => navigateToTab(navigation, 'Orders'));
  await act(waitForNavigators);

  expect(navigation.getRootState()?.routes).toHaveLength(1);
});
