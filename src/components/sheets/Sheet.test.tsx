import {act, screen} from '@testing-library/react-native';
import {Formik} from 'formik';
import {useState, type ReactNode} from 'react';
import {BackHandler, Platform} from 'react-native';
import {fillField, pressButton} from '../../testing/interactions';
import {renderWithProviders} from '../../testing/renderScreen';
import {Button} from '../buttons/Button';
import {FormTextField} from '../forms/FormFields';
import {MenuSheet} from './MenuSheet';
import {Sheet} from './Sheet';

function SheetOpener({title, children}: {title: string; children?: ReactNode}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

test('hides the screen behind it from screen readers', async () => {
  await renderWithProviders(<SheetOpener title="Filters" />);

  await pressButton('Open Filters');

  expect(screen.queryByRole('button', {name: 'Open Filters'})).toBeNull();
});

test('unmounts its content when closed', async () => {
  await renderWithProviders(<SheetOpener title="Filters" />);
  await pressButton('Open Filters');

  await pressButton('Close');

  expect(screen.queryByText('Filters', {includeHiddenElements: true})).toBeNull();
});

test('returns to the sheet underneath when a nested sheet closes', async () => {
  await renderWithProviders(
    <SheetOpener title="Filters">
      <SheetOpener title="Dates" />
    </SheetOpener>,
  );
  await pressButton('Open Filters');
  await pressButton('Open Dates');

  await pressButton('Close');

  expect(screen.getByRole('heading')).toHaveTextContent('Filters');
});

test('binds its fields to the form around it', async () => {
  await renderWithProviders(
    <Formik initialValues={{note: ''}} onSubmit={jest.fn()}>
      <SheetOpener title="Details">
        <FormTextField name="note" label="Note" />
      </SheetOpener>
    </Formik>,
  );
  await pressButton('Open Details');

  await fillField('Note', 'Ring twice');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ring twice');
});

test('MenuSheet ignores an item with a disabledReason', async () => {
  const item = {
    label: 'Assign',
    icon: 'account',
    disabledReason: 'Offline',
    onPress: jest.fn(),
  } as const;
  await renderWithProviders(<MenuSheet isOpen title="Order" items={[item]} onClose={jest.fn()} />);

  await pressButton(/Assign/);

  expect(item.onPress).not.toHaveBeenCalled();
});

describe('on Android', () => {
  afterEach(() => jest.restoreAllMocks());

  test('closes with the back button', async () => {
    await renderWithProviders(<SheetOpener title="Filters" />);
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Open Filters');

    act(() => {
      addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0});
    });

    expect(screen.queryByText('Filters')).toBeNull();
  });
});
