import { createSignedAlert, createTestIssuer } from '../signedFixtures';

const FOUR_BYTE_CHARACTER = '🌊';

export const LONGEST_NAME_ISSUER = createTestIssuer({ issuerName: FOUR_BYTE_CHARACTER.repeat(80) });

/** Every text field at its limit, and timestamps in the spelling that has no binary form. */
export const LARGEST_ALERT = createSignedAlert(
  {
    title: FOUR_BYTE_CHARACTER.repeat(80),
    body: FOUR_BYTE_CHARACTER.repeat(500),
    category: 'public_safety',
    severity: 'critical',
    radiusKm: 199.9,
    issuedAt: '2027-03-01T09:00:00Z',
    expiresAt: '2027-03-04T09:00:00Z',
    cancelsId: '0b9f6c1e-5d0a-4c57-9a53-1f6a3c2d7e88',
  },
  LONGEST_NAME_ISSUER,
);
