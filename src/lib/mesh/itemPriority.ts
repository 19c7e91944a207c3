import { compareAlertPriority, getSeverityRank, SEVERITIES } from '../alerts/alert';
import type { MeshItem } from './MeshInventory';

const ISSUER_KEY_PRIORITY = 0;
const CANCELLATION_PRIORITY = 1;

/** 0 for a key record, 1 for a cancellation, then 2 (Critical) to 5 (Low). */
export function getItemPriority(item: MeshItem): number {
  if (item.kind === 'issuerKey') return ISSUER_KEY_PRIORITY;
  if (item.alert.cancelsId !== null) return CANCELLATION_PRIORITY;
  return CANCELLATION_PRIORITY + SEVERITIES.length - getSeverityRank(item.alert.severity);
}

/** Orders items for transfer: key records, cancellations, severity, then newest. */
export function compareItemPriority(first: MeshItem, second: MeshItem): number {
  return first.kind === 'alert' && second.kind === 'alert'
    ? compareAlertPriority(first.alert, second.alert)
    : getItemPriority(first) - getItemPriority(second);
}
