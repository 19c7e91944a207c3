import { listPostalKeys } from './searchKeys';

it.each([
  ['GB', 'sw1a 1aa', ['sw1a1aa', 'sw1a']],
  ['GB', 'M9-4WQ', ['m94wq', 'm9']],
  ['GB', 'M90', ['m90']],
  ['NL', '9401 AB', ['9401ab', '9401']],
  ['CA', 'M5V–2T6', ['m5v2t6', 'm5v']],
  ['IE', 'D6W XK40', ['d6wxk40', 'd6w']],
  ['US', '941221234', ['941221234', '94122']],
  ['DE', 'D-01067', ['01067']],
  ['LV', 'LV-1001', ['1001']],
  ['DE', '010671234', ['010671234']],
])('looks up %s "%s" under %j', (countryCode, postalCode, expectedKeys) => {
  expect(listPostalKeys(countryCode, postalCode)).toEqual(expectedKeys);
});
