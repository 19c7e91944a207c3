/** Roughly logarithmic, so that one slider serves both a campus and a region. */
const RADIUS_STEPS_KM = [
  0.1, 0.2, 0.3, 0.4, 0.5, 0.75, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 15, 20, 25, 30, 40, 50, 60, 75, 100,
  125, 150, 200,
];

export function listRadiusSteps(minRadiusKm: number, maxRadiusKm: number): number[] {
  return RADIUS_STEPS_KM.filter((radiusKm) => radiusKm >= minRadiusKm && radiusKm <= maxRadiusKm);
}
