import type { Unit } from 'convert';
import { roundNumber } from '../../engine/expressions/functions';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { defineAction, defineGroup } from '../define-action';
import { defineChoiceParam } from '../params';
import { DECIMAL_COUNT_PARAM, LATITUDE_PARAM, LONGITUDE_PARAM, NUMBER_PARAM } from './data-params';

const LIBRARY_UNITS = [
  'mm',
  'cm',
  'm',
  'km',
  'in',
  'ft',
  'yd',
  'mi',
  'nmi',
  'g',
  'kg',
  'tonne',
  'oz',
  'lb',
  'stone',
  'celsius',
  'fahrenheit',
  'kelvin',
  'ml',
  'l',
  'tsp',
  'tbsp',
  'cup',
  'gal',
  'm2',
  'km2',
  'ft2',
  'ha',
  'acre',
  's',
  'min',
  'h',
  'd',
  'week',
  'B',
  'KB',
  'MB',
  'GB',
  'MiB',
  'GiB',
  'Mb',
  'hPa',
  'bar',
  'psi',
  'torr',
  'kJ',
  'kWh',
  'W',
  'kW',
  'hp',
  'deg',
  'rad',
] as const satisfies Unit[];
/** The library has no speeds. */
const METERS_PER_SECOND = { mps: 1, kmh: 1 / 3.6, mph: 0.44704, knot: 1852 / 3600 };
type SpeedUnit = keyof typeof METERS_PER_SECOND;
type UnitName = (typeof LIBRARY_UNITS)[number] | SpeedUnit;
const UNITS: UnitName[] = [...LIBRARY_UNITS, ...(Object.keys(METERS_PER_SECOND) as SpeedUnit[])];

const EARTH_RADIUS_METERS = 6_371_008.8;
/** Hides the rounding noise of chained factors, as in 211.99999999999994 °F. */
const SIGNIFICANT_DIGIT_COUNT = 12;

function isSpeedUnit(unit: UnitName): unit is SpeedUnit {
  return unit in METERS_PER_SECOND;
}

async function convertQuantity(
  quantity: number,
  sourceUnit: UnitName,
  targetUnit: UnitName,
): Promise<number> {
  if (isSpeedUnit(sourceUnit) && isSpeedUnit(targetUnit)) {
    return (quantity * METERS_PER_SECOND[sourceUnit]) / METERS_PER_SECOND[targetUnit];
  }
  const { convert, getMeasureKind } = await import('convert');
  if (
    isSpeedUnit(sourceUnit) ||
    isSpeedUnit(targetUnit) ||
    getMeasureKind(sourceUnit) !== getMeasureKind(targetUnit)
  ) {
    throw new UserError('dataError.incompatibleUnits', {
      sourceUnit: translate(`data.unit.${sourceUnit}`),
      targetUnit: translate(`data.unit.${targetUnit}`),
    });
  }
  // The library's types need both units to be of one measure, which is known only at run time.
  return convert(quantity, sourceUnit as 'm').to(targetUnit as 'm');
}

const convertUnit = defineAction({
  type: 'convertUnit',
  icon: 'scale',
  params: {
    number: NUMBER_PARAM,
    sourceUnit: defineChoiceParam({
      options: UNITS,
      optionKeyPrefix: 'data.unit',
      defaultValue: 'km',
    }),
    targetUnit: defineChoiceParam({
      options: UNITS,
      optionKeyPrefix: 'data.unit',
      defaultValue: 'mi',
    }),
    decimalCount: DECIMAL_COUNT_PARAM,
  },
  output: { type: 'number', defaultName: 'converted', mock: 3.11 },
  example: { number: 5, sourceUnit: 'km', targetUnit: 'mi', decimalCount: 2 },
  async executeStep({ number, sourceUnit, targetUnit, decimalCount }) {
    const result = Number(
      (await convertQuantity(number, sourceUnit, targetUnit)).toPrecision(SIGNIFICANT_DIGIT_COUNT),
    );
    return roundNumber(result, decimalCount ?? SIGNIFICANT_DIGIT_COUNT);
  },
});

const calculateDistance = defineAction({
  type: 'calculateDistance',
  icon: 'route',
  params: {
    startLatitude: LATITUDE_PARAM,
    startLongitude: LONGITUDE_PARAM,
    endLatitude: LATITUDE_PARAM,
    endLongitude: LONGITUDE_PARAM,
    unit: defineChoiceParam({
      options: ['km', 'm', 'mi', 'ft', 'nmi'],
      optionKeyPrefix: 'data.unit',
    }),
  },
  output: { type: 'number', defaultName: 'distance', mock: 877.5 },
  example: {
    startLatitude: 52.52,
    startLongitude: 13.405,
    endLatitude: 48.8566,
    endLongitude: 2.3522,
  },
  async executeStep({ startLatitude, startLongitude, endLatitude, endLongitude, unit }) {
    const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
    const haversine =
      Math.sin(toRadians(endLatitude - startLatitude) / 2) ** 2 +
      Math.cos(toRadians(startLatitude)) *
        Math.cos(toRadians(endLatitude)) *
        Math.sin(toRadians(endLongitude - startLongitude) / 2) ** 2;
    const meters = 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
    return roundNumber(await convertQuantity(meters, 'm', unit), 3);
  },
});

export const measurementActions = defineGroup('variables', 'numbers', [
  convertUnit,
  calculateDistance,
]);
