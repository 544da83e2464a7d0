import { parseServerUrl } from './serverUrl';

it.each(['inbox.example.com', ' Inbox.Example.com/ ', 'https://inbox.example.com/console/'])(
  'reads "%s" as an HTTPS origin',
  input => {
    expect(parseServerUrl(input, false)).toEqual({ url: 'https://inbox.example.com' });
  }
);

it('refuses HTTP in a release build', () => {
  expect(parseServerUrl('http://inbox.example.com', false)).toEqual({ error: 'httpsRequired' });
});

it('accepts HTTP in a debug build', () => {
  expect(parseServerUrl('http://localhost:8000', true)).toEqual({ url: 'http://localhost:8000' });
});

it.each(['', 'my server', 'ana@example.com', 'ftp://example.com'])('refuses "%s"', input => {
  expect(parseServerUrl(input, true)).toEqual({ error: 'invalid' });
});
