import { getDialUrl } from './useCallMember';

test.each([
  ['+1 (202) 555-0114', 'tel:+12025550114'],
  ['020 7946 0018', 'tel:02079460018'],
  ['+44 (0)20 7946 0018', 'tel:+442079460018'],
  ['(0)20 7946 0018', 'tel:02079460018'],
])('%s is dialled as %s', (phone, expectedUrl) => {
  expect(getDialUrl(phone)).toBe(expectedUrl);
});
