import { defineCoordinatesParam } from '../../actions/device/device-params';
import {
  defineChoiceParam,
  defineNumberParam,
  defineParam,
  defineTextParam,
  makeOptional,
} from '../../actions/params';
import { getDistanceMeters } from '../../device/location';
import { foldText } from '../../device/notification-filter';
import { translate } from '../../i18n/i18n';
import { convertToText } from '../../macro/values/conversion';
import type { NetworkState } from '../../platform/device-events';
import type { Coordinates, LocationFix } from '../../platform/device-status';
import { defineTrigger } from '../trigger-definition';
import { CONNECTION_CHANGES } from './device-triggers';

/** A fix this accurate can confirm an arrival, however small the radius. */
const SUFFICIENT_ACCURACY_METERS = 100;
const MIN_EXIT_MARGIN_METERS = 25;

const NETWORK_TESTS = {
  online: ({ isOnline }) => isOnline,
  offline: ({ isOnline }) => !isOnline,
  wifi: ({ type }) => type === 'wifi',
  mobile: ({ type }) => type === 'mobile',
  vpnConnected: ({ isVpn }) => isVpn,
  vpnDisconnected: ({ isVpn }) => !isVpn,
} satisfies Record<string, (network: NetworkState) => boolean>;

export const networkChangeTrigger = defineTrigger({
  type: 'networkChange',
  icon: 'network',
  color: 'sky',
  params: {
    change: defineChoiceParam({
      options: ['online', 'offline', 'wifi', 'mobile', 'vpnConnected', 'vpnDisconnected', 'any'],
    }),
  },
  source: 'network',
  sample: { networkType: 'wifi', isOnline: true, isMetered: false, isVpn: false },
  example: { change: 'online' },
  createMatcher:
    ({ change }) =>
    (network, { previousPayload }) => {
      const { type, isOnline, isMetered, isVpn } = network;
      const isMatch =
        previousPayload !== null &&
        (change === 'any'
          ? previousPayload.type !== type
          : NETWORK_TESTS[change](network) && !NETWORK_TESTS[change](previousPayload));
      return isMatch
        ? {
            triggerData: { networkType: type, isOnline, isMetered, isVpn },
            causeDetail: translate('triggers.log.network', {
              network: translate(`triggers.network.${type}`),
            }),
          }
        : null;
    },
});

export const wifiSsidTrigger = defineTrigger({
  type: 'wifiSsid',
  icon: 'wifi',
  color: 'sky',
  params: {
    change: defineChoiceParam({ options: CONNECTION_CHANGES }),
    ssid: makeOptional({ ...defineTextParam(), kind: 'wifiName' }),
  },
  source: 'network',
  permissions: ({ ssid }) => (ssid ? ['location', 'backgroundLocation'] : []),
  sample: { isConnected: true, ssid: 'Home' },
  example: { change: 'connected', ssid: 'Home' },
  getSentenceVariant: ({ ssid }) => (ssid ? undefined : 'any'),
  createMatcher:
    ({ change, ssid }) =>
    (network, { detectRisingEdge, previousPayload }) => {
      // Android hides the name while location is off, which is no change of network.
      const isNameHidden = network.isWifiConnected && Boolean(ssid) && network.ssid === null;
      const isConnected = network.isWifiConnected && (!ssid || network.ssid === ssid);
      if (!detectRisingEdge(isNameHidden ? null : isConnected === (change === 'connected'))) {
        return null;
      }
      const name = ssid ?? (isConnected ? network.ssid : previousPayload?.ssid) ?? '';
      return {
        triggerData: { isConnected, ssid: name },
        causeDetail: translate(`triggers.log.${change}`, {
          name: name || translate('triggers.network.wifi'),
        }),
      };
    },
});

export const bluetoothTrigger = defineTrigger({
  type: 'bluetooth',
  icon: 'bluetooth',
  color: 'indigo',
  params: {
    change: defineChoiceParam({ options: CONNECTION_CHANGES }),
    device: makeOptional({ ...defineTextParam(), kind: 'bluetoothDevice' }),
  },
  source: 'bluetooth',
  permissions: ['bluetooth'],
  sample: { isConnected: true, name: 'Car', address: '00:11:22:33:44:55' },
  example: { change: 'connected', device: 'Car' },
  getSentenceVariant: ({ device }) => (device ? undefined : 'any'),
  createMatcher:
    ({ change, device }) =>
    ({ name, address, isConnected }) =>
      isConnected === (change === 'connected') &&
      (!device || [name, address].map(foldText).includes(foldText(device)))
        ? {
            triggerData: { isConnected, name, address },
            causeDetail: translate(`triggers.log.${change}`, { name }),
          }
        : null,
});

/** Returns null for a fix that is too inaccurate, or too near the edge, to tell. */
function isInsideGeofence(
  fix: LocationFix,
  center: Coordinates,
  radiusMeters: number,
): boolean | null {
  const distanceMeters = getDistanceMeters(center, fix);
  if (distanceMeters <= radiusMeters) {
    return fix.accuracyMeters <= Math.max(radiusMeters, SUFFICIENT_ACCURACY_METERS) || null;
  }
  return distanceMeters > radiusMeters + Math.max(fix.accuracyMeters, MIN_EXIT_MARGIN_METERS)
    ? false
    : null;
}

export const locationTrigger = defineTrigger({
  type: 'location',
  icon: 'map-pin',
  color: 'green',
  params: {
    transition: defineChoiceParam({ options: ['enter', 'exit'] }),
    coordinates: { ...defineCoordinatesParam(), kind: 'place' },
    placeName: makeOptional(defineParam('text', {}, { parseValue: convertToText })),
    radiusMeters: defineNumberParam({
      defaultValue: 150,
      min: 50,
      max: 100_000,
      unitKey: 'unit.meters',
    }),
  },
  source: 'location',
  permissions: ['location', 'backgroundLocation'],
  sample: {
    transition: 'enter',
    placeName: 'Home',
    latitude: 52.52,
    longitude: 13.405,
    accuracyMeters: 12,
  },
  example: {
    transition: 'enter',
    placeName: 'Home',
    coordinates: { latitude: 52.52, longitude: 13.405 },
    radiusMeters: 150,
  },
  getSentenceVariant: ({ placeName }) => (placeName ? undefined : 'unnamed'),
  createMatcher:
    ({ transition, coordinates, placeName = '', radiusMeters }) =>
    (fix, { detectRisingEdge }) => {
      const isInside = isInsideGeofence(fix, coordinates, radiusMeters);
      if (!detectRisingEdge(isInside === null ? null : isInside === (transition === 'enter'))) {
        return null;
      }
      const { latitude, longitude, accuracyMeters } = fix;
      return {
        triggerData: { transition, placeName, latitude, longitude, accuracyMeters },
        causeDetail: translate(`triggers.log.${transition}`, {
          place: placeName || `${coordinates.latitude}, ${coordinates.longitude}`,
        }),
      };
    },
});
