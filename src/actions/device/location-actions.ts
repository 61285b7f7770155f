import { round } from 'es-toolkit';
import { getDistanceMeters } from '../../device/location';
import { translate } from '../../i18n/i18n';
import { formatDateTime } from '../../macro/values/date-time';
import { defineAction } from '../define-action';
import { defineDurationParam, defineNumberParam, defineTimeoutParam } from '../params';
import { defineSwitchAction } from './define-switch-action';
import { defineCoordinatesParam } from './device-params';

const fixParams = {
  maxAgeSeconds: defineDurationParam({
    labelKey: 'device.param.maxAge',
    defaultValue: 60,
    isAdvanced: true,
  }),
  timeoutSeconds: defineTimeoutParam({ defaultValue: 30, isAdvanced: true }),
};

const getLocation = defineAction({
  type: 'getLocation',
  icon: 'map-pin',
  params: {
    maxAccuracyMeters: defineNumberParam({
      defaultValue: 100,
      min: 5,
      max: 10_000,
      unitKey: 'unit.meters',
    }),
    ...fixParams,
  },
  effects: ['sensors'],
  permissions: ['location', 'backgroundLocation'],
  output: {
    type: 'json',
    defaultName: 'location',
    mock: {
      latitude: 52.52,
      longitude: 13.405,
      accuracyMeters: 12,
      altitudeMeters: 34,
      speedKmh: 0,
      time: '2027-01-11T10:00:00+01:00',
      mapUrl: 'https://www.openstreetmap.org/?mlat=52.52&mlon=13.405',
    },
  },
  suggestedNextTypes: ['sendSms', 'showNotification'],
  example: { maxAccuracyMeters: 100 },
  async executeStep({ maxAccuracyMeters, maxAgeSeconds, timeoutSeconds }, { sensors, clock }) {
    const fix = await sensors.getLocation({
      maxAccuracyMeters,
      maxAgeMs: maxAgeSeconds * 1000,
      timeoutMs: timeoutSeconds * 1000,
    });
    const [latitude, longitude] = [round(fix.latitude, 6), round(fix.longitude, 6)];
    return {
      latitude,
      longitude,
      accuracyMeters: Math.round(fix.accuracyMeters),
      altitudeMeters: fix.altitudeMeters && Math.round(fix.altitudeMeters),
      speedKmh: fix.speedMetersPerSecond && round(fix.speedMetersPerSecond * 3.6, 1),
      time: formatDateTime(clock.getEpochMs() - fix.ageMs, clock.getTimeZone()),
      mapUrl: `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}`,
    };
  },
});

const isInsideGeofence = defineAction({
  type: 'isInsideGeofence',
  icon: 'locate-fixed',
  params: {
    center: defineCoordinatesParam(),
    radiusMeters: defineNumberParam({
      defaultValue: 150,
      min: 25,
      max: 1_000_000,
      unitKey: 'unit.meters',
    }),
    ...fixParams,
  },
  effects: ['sensors'],
  permissions: ['location', 'backgroundLocation'],
  isCondition: true,
  output: { type: 'bool', defaultName: 'isInside' },
  example: { center: { latitude: 52.52, longitude: 13.405 }, radiusMeters: 150 },
  async executeStep({ center, radiusMeters, maxAgeSeconds, timeoutSeconds }, { sensors, log }) {
    // A fix that is less accurate than the radius cannot tell inside from outside.
    const fix = await sensors.getLocation({
      maxAccuracyMeters: radiusMeters,
      maxAgeMs: maxAgeSeconds * 1000,
      timeoutMs: timeoutSeconds * 1000,
    });
    const distanceMeters = getDistanceMeters(center, fix);
    log.addMessage(
      translate('device.log.distance', {
        meters: Math.round(distanceMeters),
        accuracy: Math.round(fix.accuracyMeters),
      }),
    );
    return distanceMeters <= radiusMeters;
  },
});

export const locationActions = [
  getLocation,
  isInsideGeofence,
  defineSwitchAction('setLocationEnabled', 'location', {
    icon: 'map-pin-off',
    privilege: 'shell',
    suggestedNextTypes: ['getLocation'],
  }),
];
