import { closeOpenMarkers, convertToPlainText, listHttpsLinks, parseHttpsLink } from '../markdown';

test.each([
  ['The median is **$63', 'The median is **$63**'],
  ['The median is **$63,190*', 'The median is **$63,190**'],
  ['The median is **', 'The median is'],
  ['**Registered ', '**Registered**'],
  ['**Nurse** is', '**Nurse** is'],
])('closes the partial text %j as %j', (partialMarkdown, expected) => {
  expect(closeOpenMarkers(partialMarkdown)).toBe(expected);
});

test('converts blocks and inline markup to plain text', () => {
  const markdown = '## Steps\n\n1. **Shadow** a nurse\n2. Read [this](https://example.com)';

  expect(convertToPlainText(markdown)).toBe('Steps\n\n1. Shadow a nurse\n2. Read this');
});

test('keeps the asterisk of each O*NET', () => {
  expect(convertToPlainText('O*NET lists it, so ask O*NET')).toBe('O*NET lists it, so ask O*NET');
});

test.each(['http://example.com', 'tel:555', 'metier://profile', '/careers', 'https://'])(
  'rejects the link %s',
  (href) => expect(parseHttpsLink(href)).toBeNull(),
);

test('rejects a host with a look-alike letter', () => {
  expect(parseHttpsLink('https://\u0430pple.example')).toBeNull();
});

test('reports the real host of a link with a user name', () => {
  expect(parseHttpsLink('https://jobs.example@other.example/a')?.host).toBe('other.example');
});

test('finds links inside lists and emphasis', () => {
  expect(listHttpsLinks('- **[One](https://one.example/)**\n- [Two](http://two.example)')).toEqual([
    { href: 'https://one.example/', host: 'one.example' },
  ]);
});
