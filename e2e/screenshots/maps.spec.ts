import { expect, NO_HOME_AREA, SAMPLE_ALERTS, test } from '../harness';

const RADII_KM = [200, 20, 2, 0.1];
const SITES = [
  { name: 'coastal-city', centerLat: -33.92, centerLon: 18.423, largestLocality: 'Cape Town' },
  { name: 'inland-city', centerLat: 40.417, centerLon: -3.704, largestLocality: 'Madrid' },
  { name: 'island', centerLat: 35.899, centerLon: 14.514, largestLocality: 'Catania' },
  { name: 'antimeridian', centerLat: -16.79, centerLon: 180, largestLocality: 'Labasa' },
  { name: 'pole', centerLat: -90, centerLon: 0, largestLocality: '90.00° S' },
];

for (const { name, largestLocality, ...center } of SITES) {
  test(name, async ({ openPhone, fontScale }) => {
    test.skip(fontScale !== 1, 'Map labels do not scale.');
    const alerts = RADII_KM.map((radiusKm) => ({
      ...SAMPLE_ALERTS.gasFire,
      ...center,
      radiusKm,
      title: `Radius of ${radiusKm} km`,
      body: 'Leave the area.',
    }));
    const phone = await openPhone({ alerts, settings: NO_HOME_AREA, location: null });
    // A name appears once the geodata asset has opened.
    await expect(phone.getButton(largestLocality).first()).toBeVisible();

    for (const { title, radiusKm } of alerts) {
      await phone.getButton(title).click();
      await phone.page.getByTestId('offline-map').scrollIntoViewIfNeeded();
      await phone.captureScreenshot(`map-${name}-${radiusKm}km`);
      await phone.getButton('Back').click();
    }
  });
}
