import { formatSwiftString } from './formatSwiftString';

test('escapes quotation marks', () => {
  expect(formatSwiftString('"use strict"')).toBe('"\\"use strict\\""');
});

test('escapes a backslash that would start an interpolation', () => {
  expect(formatSwiftString('/\\(/')).toBe('"/\\\\(/"');
});

test('escapes line breaks', () => {
  expect(formatSwiftString('a\nb')).toBe('"a\\u{a}b"');
});

test('escapes a surrogate pair as one Unicode scalar', () => {
  expect(formatSwiftString('🎯')).toBe('"\\u{1f3af}"');
});
