import type { Connector, Operation } from '../../connector-schema';

const CITY_AND_UNITS: Operation['params'] = {
  city: 'text',
  units: { type: 'choice', options: { metric: 'metric', imperial: 'imperial' } },
};

export const openWeatherMap: Connector = {
  id: 'openWeatherMap',
  name: 'OpenWeather',
  color: '#C9532B',
  docsUrl: 'https://openweathermap.org/current',
  credentialsUrl: 'https://home.openweathermap.org/api_keys',
  baseUrl: 'https://api.openweathermap.org',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { appid: '{apiKey}' } },
  test: { request: 'GET /data/2.5/weather', query: { q: 'London' } },
  operations: {
    getWeather: {
      request: 'GET /data/2.5/weather',
      params: CITY_AND_UNITS,
      sentence: 'in {city}',
      query: { q: '{city}', units: '{units}' },
      output: {
        temperature: ['main.temp', 4.5],
        humidityPercent: ['main.humidity', 80],
        description: ['weather.0.description', 'light rain'],
        windSpeed: ['wind.speed', 3.4],
      },
    },
    getForecast: {
      request: 'GET /data/2.5/forecast',
      params: CITY_AND_UNITS,
      sentence: 'for {city}',
      query: { q: '{city}', units: '{units}' },
      items: 'list',
      output: {
        time: ['dt', 1767258000],
        temperature: ['main.temp', 4.5],
        description: ['weather.0.description', 'light rain'],
        rainChance: ['pop', 0.4],
      },
    },
    findLocation: {
      request: 'GET /geo/1.0/direct',
      params: { city: 'text' },
      sentence: '{city}',
      query: { q: '{city}', limit: 5 },
      items: '',
      output: {
        name: ['name', 'Berlin'],
        country: ['country', 'DE'],
        latitude: ['lat', 52.52],
        longitude: ['lon', 13.405],
      },
    },
  },
};
