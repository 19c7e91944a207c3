import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { decodeAdvertisement, encodeAdvertisement, getDigestPrefix, getPeerKey } from './advertisementCodec';

it.each([
  { hasFreeSlot: true, isRelayEnabled: true, expectedHex: 'a1a2a3012345' },
  { hasFreeSlot: false, isRelayEnabled: false, expectedHex: 'a1a2a3012346' },
])('encodes and decodes $expectedHex as documented', ({ expectedHex, ...flags }) => {
  const peerKey = getPeerKey('a1a2a3a4a5a6a7a8');
  const advertisement = { peerKey, digestPrefix: getDigestPrefix(hexToBytes('0123476789abcdef')), ...flags };

  const bytes = encodeAdvertisement(advertisement);

  expect([bytesToHex(bytes), decodeAdvertisement(bytes)]).toEqual([expectedHex, advertisement]);
});

it('treats data of another length as absent', () => {
  expect(decodeAdvertisement(new Uint8Array(5))).toBeNull();
});
