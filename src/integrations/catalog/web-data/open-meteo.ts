import type { Connector } from '../../connector-schema';
import { COORDINATES } from './shared';

export const openMeteo: Connector = {
  id: 'openMeteo',
  name: 'Open-Meteo',
  color: '#C25E00',
  docsUrl: 'https://open-meteo.com/en/docs',
  baseUrl: 'https://api.open-meteo.com/v1',
  auth: { type: 'none' },
  errors: { message: ['reason'] },
  test: { request: 'GET /elevation', query: { latitude: 0, longitude: 0 } },
  operations: {
    getForecast: {
      request: 'GET /forecast',
      params: COORDINATES,
      query: {
        latitude: '{latitude}',
        longitude: '{longitude}',
        timezone: 'auto',
        forecast_days: 1,
        current: 'temperature_2m,wind_speed_10m',
        daily: 'temperature_2m_min,temperature_2m_max,precipitation_probability_max',
      },
      output: {
        temperature: ['current.temperature_2m', 4.5],
        windSpeed: ['current.wind_speed_10m', 12],
        minTemperature: ['daily.temperature_2m_min.0', 1],
        maxTemperature: ['daily.temperature_2m_max.0', 7],
        rainChancePercent: ['daily.precipitation_probability_max.0', 40],
      },
    },
    getAirQuality: {
      request: 'GET https://air-quality-api.open-meteo.com/v1/air-quality',
      params: COORDINATES,
      query: {
        latitude: '{latitude}',
        longitude: '{longitude}',
        current: 'european_aqi,us_aqi,pm2_5',
      },
      output: {
        europeanIndex: ['current.european_aqi', 22],
        usIndex: ['current.us_aqi', 35],
        pm25: ['current.pm2_5', 8.4],
      },
    },
    getHistory: {
      request: 'GET https://archive-api.open-meteo.com/v1/archive',
      params: { ...COORDINATES, date: 'date' },
      sentence: 'on {date}',
      query: {
        latitude: '{latitude}',
        longitude: '{longitude}',
        timezone: 'auto',
        start_date: '{date|date}',
        end_date: '{date|date}',
        daily: 'temperature_2m_min,temperature_2m_max,precipitation_sum',
      },
      output: {
        minTemperature: ['daily.temperature_2m_min.0', 1],
        maxTemperature: ['daily.temperature_2m_max.0', 7],
        rainMillimeters: ['daily.precipitation_sum.0', 2.1],
      },
    },
    getElevation: {
      request: 'GET /elevation',
      params: COORDINATES,
      query: { latitude: '{latitude}', longitude: '{longitude}' },
      output: ['elevation.0', 38],
    },
  },
};
