import { VALID_DRAFT } from '../../../test/engine/engineFixtures';
import { SAN_FRANCISCO } from '../../../test/signedFixtures';
import { START_TIME_MS } from '../../../test/VirtualClock';
import { HOUR_MS, MINUTE_MS } from '../system/durations';
import { EMPTY_DRAFT } from './draft';
import { validateDraft } from './draftValidation';

function validateFields(fields) {
  return validateDraft({ ...VALID_DRAFT, ...fields }, START_TIME_MS);
}

function createDuration(durationMs) {
  return { expiry: { kind: 'duration', durationMs } };
}

it('names every missing field of an empty draft', () => {
  expect(Object.keys(validateDraft(EMPTY_DRAFT, START_TIME_MS).errors)).toEqual([
    'title',
    'body',
    'severity',
    'category',
    'area',
  ]);
});

it('cleans a pasted message', () => {
  const { validDraft } = validateFields({ body: ' Leave now.\r\nTake\tyour keys.\u0000 \n' });

  expect(validDraft.body).toBe('Leave now.\nTake your keys.');
});

it('puts a pasted title on one line', () => {
  expect(validateFields({ title: ' Flood \r\n warning ' }).validDraft.title).toBe('Flood warning');
});

it.each([
  ['a title of 80 emoji', { title: '🌊'.repeat(80) }],
  ['an expiry in 15 minutes', createDuration(15 * MINUTE_MS)],
  ['an expiry in 72 hours', createDuration(72 * HOUR_MS)],
])('accepts %s', (_description, fields) => {
  expect(validateFields(fields).errors).toBeNull();
});

it.each([
  [{ title: '   ' }, { title: 'Enter a title.' }],
  [{ title: '🌊'.repeat(81) }, { title: 'Shorten the title to 80 characters or fewer.' }],
  [{ body: 'a'.repeat(501) }, { body: 'Shorten the message to 500 characters or fewer.' }],
  [{ area: { center: SAN_FRANCISCO, radiusKm: 201 } }, { area: 'Choose a radius from 0.1 to 200 km.' }],
  [
    { expiry: { kind: 'time', timeMs: START_TIME_MS - 1 } },
    { expiry: 'Choose an expiry time in the future.' },
  ],
  [createDuration(15 * MINUTE_MS - 1), { expiry: 'Choose an expiry at least 15 minutes from now.' }],
  [createDuration(72 * HOUR_MS + 1), { expiry: 'Choose an expiry at most 72 hours from now.' }],
])('refuses case %# with its message', (fields, errors) => {
  expect(validateFields(fields).errors).toEqual(errors);
});
