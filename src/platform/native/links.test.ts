import {Linking} from 'react-native';
import {links} from './links';

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);
  const onUrl = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];

  onUrl?.({url: 'packrun://sign-in?token=abc'});

  expect(listener).toHaveBeenCalledWith('packrun://sign-in?token=abc');
});

test('resolves false when no app handles a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));

  await expect(links.openUrl('tel:5550117')).resolves.toBe(false);
});
