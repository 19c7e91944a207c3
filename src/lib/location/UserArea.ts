import { getAlertArea } from '../alerts/alert';
import type { Alert } from '../alerts/alert';
import { calculateDistanceKm } from '../geo/coordinates';
import type { Coordinates } from '../geo/coordinates';
import { getHomePoint } from '../settings/settings';
import type { Settings } from '../settings/settings';
import type { Unsubscribe } from '../system/events';
import type { ReadonlyValue } from '../system/ObservableValue';

const AREA_FIELDS = ['homeLat', 'homeLon', 'radiusKm'] as const;

/** The location filter: the home point and the live location, each widened by the user's radius. */
export class UserArea {
  constructor(
    private readonly settings: ReadonlyValue<Settings>,
    private readonly liveLocation: ReadonlyValue<Coordinates | null>,
  ) {}

  /** With neither point known, every alert counts, because a missed warning is worse than a distant one. */
  containsAlert(alert: Alert): boolean {
    const settings = this.settings.getValue();
    const userPoints = [getHomePoint(settings), this.liveLocation.getValue()].filter(
      (point) => point !== null,
    );
    const { center, radiusKm } = getAlertArea(alert);
    return (
      userPoints.length === 0 ||
      userPoints.some((point) => calculateDistanceKm(point, center) <= radiusKm + settings.radiusKm)
    );
  }

  onChange(listener: () => void): Unsubscribe {
    const subscriptions = [
      this.liveLocation.onChange(listener),
      this.settings.onChange((settings, previousSettings) => {
        if (AREA_FIELDS.some((field) => settings[field] !== previousSettings[field])) {
          listener();
        }
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }
}
