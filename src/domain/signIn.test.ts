import { addCallingCode, extractCode, formatCountdown, formatRecipient } from './signIn';

test.each([
  ['482', '482'],
  ['482 917', '482917'],
  ['４８２９１７', '482917'],
  ['Valid for 10 minutes: 482917.', '482917'],
  ['4829175', '482917'],
  ['no digits', ''],
])('the code in %j is %j', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test.each([
  ['138 0013 2468', '+86138 0013 2468'],
  ['+852 5123 4567', '+852 5123 4567'],
  ['＋８６１３８００１３２４６８', '+8613800132468'],
  ['0086 13800132468', '+86 13800132468'],
])('%j with the calling code +86 is %j', (number, expected) => {
  expect(addCallingCode(number, '+86')).toBe(expected);
});

test.each([
  ['+8613800132468', '+86 138 •••• 2468'],
  ['+85251234567', '+852 •••• 4567'],
  ['lin@example.com', 'lin@example.com'],
])('%s is shown as %s', (recipient, expected) => {
  expect(formatRecipient(recipient)).toBe(expected);
});

test('a countdown pads its seconds', () => {
  expect(formatCountdown(605)).toBe('10:05');
});
