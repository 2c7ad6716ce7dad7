import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {ListRow} from './ListRow';

test.each([
  {fontScale: 1, expected: 2},
  {fontScale: 2, expected: 4},
])('allows $expected title lines at font scale $fontScale', ({fontScale, expected}) => {
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

  render(<ListRow title="Oat biscuits" />);

  expect(screen.getByText('Oat biscuits')).toHaveProp('numberOfLines', expected);
});
