import {render, screen} from '@testing-library/react-native';
import {setFontScale} from '../../testing/fontScale';
import {ListRow} from './ListRow';

test.each([
  {fontScale: 1, expected: 2},
  {fontScale: 2, expected: 4},
])('allows $expected title lines at font scale $fontScale', ({fontScale, expected}) => {
  setFontScale(fontScale);

  render(<ListRow title="Oat biscuits" />);

  expect(screen.getByText('Oat biscuits')).toHaveProp('numberOfLines', expected);
});
