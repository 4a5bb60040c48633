import { sanitizeFileName } from '@/lib/device/fileNames';

it.each([
  ['Lease [signed].pdf', 'Lease -signed-.pdf'],
  ['1/2: 50% #3.pdf', '1-2- 50- -3.pdf'],
  ['عقد إيجار (2).pdf', 'عقد إيجار (2).pdf'],
])('saves %s as %s', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
