import { expect, test } from 'vitest';

import { readSettings } from '../src/settings';

const DATABASE_URL = 'postgres://talaan@localhost/talaan';

test.each([
  ['DATABASE_URL', ['', 'mysql://localhost/talaan']],
  ['HOST', ['http://localhost']],
  ['PORT', ['eighty', '-1', '80.5', '65536']],
  ['SMTP_URL', ['mail.example', 'https://mail.example', 'smtp://']],
  ['MAIL_FROM', ['Talaan']],
  ['TRUST_PROXY', ['true', '1', '127.0.0.1,', '0.0.0.0/0']],
])('a bad %s gets one sentence that names it', (name, values) => {
  for (const value of values) {
    expect(() => readSettings({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^Set ${name} to .+\\.$`));
  }
});

test('an empty setting takes its default', () => {
  const proxies = '127.0.0.1, 10.0.0.0/24, ::1';
  expect(readSettings({ DATABASE_URL, PORT: '', HOST: ' ', TRUST_PROXY: proxies })).toMatchObject({
    PORT: 3000,
    HOST: '0.0.0.0',
    TRUST_PROXY: proxies,
  });
});
