import { parseActionFile } from './actionFile';

const PAYLOAD = {
  scopeId: 'today',
  winnerId: 'A',
  loserId: 'B',
  minCreatedAt: 1,
  endedReviewStartedAt: null,
};
const HEADER = { id: 'action-1', kind: 'compare', source: 'widget', createdAt: 1_000 };

function buildFileText(headerOverrides: object = {}, payloadOverrides: object = {}): string {
  return JSON.stringify({
    ...HEADER,
    payload: JSON.stringify({ ...PAYLOAD, ...payloadOverrides }),
    ...headerOverrides,
  });
}

test('parses the header and the payload', () => {
  expect(parseActionFile(buildFileText())).toEqual({ ...HEADER, payload: PAYLOAD });
});

test.each([
  ['an empty file', ''],
  ['truncated JSON', buildFileText().slice(0, 40)],
  ['null', 'null'],
  ['an array', '[]'],
  ['an empty id', buildFileText({ id: '' })],
  ['an unknown kind', buildFileText({ kind: 'snooze' })],
  ['an unknown source', buildFileText({ source: 'watch' })],
  ['a fractional timestamp', buildFileText({ createdAt: 1.5 })],
  ['a timestamp outside the range of Date', buildFileText({ createdAt: 1e18 })],
  ['a payload that is not JSON', buildFileText({ payload: '{' })],
  ['the payload of another kind', buildFileText({ kind: 'complete' })],
  ['a task that beats itself', buildFileText({}, { loserId: 'A' })],
  ['a missing winner', buildFileText({}, { winnerId: undefined })],
])('returns null for %s', (_, text) => {
  expect(parseActionFile(text)).toBeNull();
});
