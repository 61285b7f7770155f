import { minBy } from 'es-toolkit';
import { UserError } from '../i18n/user-error';
import type { Clock } from '../platform/core';
import type { Coordinates, LocationFix, Positioning } from '../platform/device-status';
import { runWithTimeout } from './device-waits';

const EARTH_RADIUS_METERS = 6_371_008.8;

export interface LocationRequest {
  maxAccuracyMeters: number;
  maxAgeMs: number;
  timeoutMs: number;
}

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(start: Coordinates, end: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(end.latitude - start.latitude) / 2) ** 2 +
    Math.cos(toRadians(start.latitude)) *
      Math.cos(toRadians(end.latitude)) *
      Math.sin(toRadians(end.longitude - start.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Prefers a recent fix, which costs no battery, to a new one. */
export async function locateDevice(
  { positioning, clock }: { positioning: Positioning; clock: Clock },
  { maxAccuracyMeters, maxAgeMs, timeoutMs }: LocationRequest,
  signal: AbortSignal,
): Promise<LocationFix> {
  const recentFixes = (await positioning.listRecentFixes()).filter(
    (fix) => fix.ageMs <= maxAgeMs && fix.accuracyMeters <= maxAccuracyMeters,
  );
  const fix =
    minBy(recentFixes, ({ ageMs }) => ageMs) ??
    (await runWithTimeout(clock, signal, timeoutMs, (taskSignal) =>
      positioning.waitForFix(maxAccuracyMeters, taskSignal),
    ));
  if (!fix) {
    throw new UserError('device.error.noLocationFix', { meters: maxAccuracyMeters });
  }
  return fix;
}
