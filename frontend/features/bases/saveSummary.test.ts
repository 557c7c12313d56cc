import { parseSaveSummary } from './saveSummary';

const SUMMARY = {
  worlds: [{ name: 'パルの島', bases: [{ name: 'Ферма', creatures: ['SheepBall'] }] }],
};
const INDENTED_TEXT = JSON.stringify(SUMMARY, null, 2);

it.each([
  ['no spacing', JSON.stringify(SUMMARY)],
  ['a byte order mark', `\uFEFF${INDENTED_TEXT}`],
  ['CRLF line ends', INDENTED_TEXT.replaceAll('\n', '\r\n')],
  ['tabs and blank lines', `\n\n${JSON.stringify(SUMMARY, null, '\t')}\n\n`],
])('reads a summary with non-Latin names and %s', (_description, text) => {
  expect(parseSaveSummary(text)).toEqual({ success: true, summary: SUMMARY });
});

it('ignores unknown fields', () => {
  const result = parseSaveSummary('{"tool":"x","worlds":[{"name":"Isle","day":3,"bases":[]}]}');

  expect(result).toEqual({ success: true, summary: { worlds: [{ name: 'Isle', bases: [] }] } });
});

it.each([
  ['blank text', ' \n', 'empty'],
  ['truncated JSON', INDENTED_TEXT.slice(0, 40), 'invalidJson'],
  ['a raw save', '\uFFFD\u0012\u0003\0\u0010\u0001\0\0PlM1\uFFFD', 'rawSave'],
  ['an array', '[]', 'missingWorlds'],
  ['null', 'null', 'missingWorlds'],
  ['another JSON document', '{"format":"hatchlore-progress"}', 'missingWorlds'],
])('rejects %s', (_description, text, expectedReason) => {
  expect(parseSaveSummary(text)).toEqual({ success: false, reason: expectedReason });
});

it('reports the path of the first invalid field', () => {
  const text = '{"worlds":[{"name":"Isle","bases":[{"name":"Farm","creatures":["Boar",7]}]}]}';

  expect(parseSaveSummary(text)).toEqual({
    success: false,
    reason: 'invalidField',
    fieldPath: 'worlds[0].bases[0].creatures[1]',
  });
});
