import {parseAccountLink} from './accountLink';
import {parseServerAddress} from './serverAddress';

describe('parseServerAddress in a release build', () => {
  test.each([
    [' Orders.Example.com/ ', {url: 'https://orders.example.com'}],
    ['https://example.com:8443/packrun', {url: 'https://example.com:8443/packrun'}],
    ['http://orders.example.com', {problem: 'cleartext'}],
    ['https://orders.example.com@other.example.com', {problem: 'invalid'}],
    ['ftp://orders.example.com', {problem: 'invalid'}],
    ['', {problem: 'invalid'}],
  ])('parses "%s"', (text, expected) => {
    expect(parseServerAddress(text, false)).toEqual(expected);
  });
});

describe('parseAccountLink', () => {
  test('reads the purpose, token and server', () => {
    const link = parseAccountLink(
      'packrun://invite?token=a-b_c&server=https%3A%2F%2Fexample.com',
      false,
    );

    expect(link).toEqual({purpose: 'invite', token: 'a-b_c', serverUrl: 'https://example.com'});
  });

  test.each([
    'packrun://orders?token=abc&server=example.com',
    'packrun://magic?server=example.com',
    'packrun://magic?token=%E0&server=example.com',
    'packrun://magic?token=abc&server=http%3A%2F%2Fexample.com',
  ])('refuses %s', url => {
    expect(parseAccountLink(url, false)).toBeNull();
  });
});
