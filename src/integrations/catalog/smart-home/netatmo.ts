import type { Connector } from '../../connector-schema';

export const netatmo: Connector = {
  id: 'netatmo',
  name: 'Netatmo',
  color: '#B45309',
  docsUrl: 'https://dev.netatmo.com/apidocumentation/weather',
  credentialsUrl: 'https://dev.netatmo.com/apps',
  baseUrl: 'https://api.netatmo.com/api',
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://api.netatmo.com/oauth2/authorize',
    tokenUrl: 'https://api.netatmo.com/oauth2/token',
    scope: 'read_station',
    clientSecret: 'required',
  },
  errors: { unauthorized: [{ path: 'error.code', oneOf: [2, 3] }] },
  test: { request: 'GET /getstationsdata' },
  operations: {
    getWeather: {
      request: 'GET /getstationsdata',
      items: 'body.devices',
      output: {
        name: ['station_name', 'Home'],
        temperature: ['dashboard_data.Temperature', 21.5],
        humidityPercent: ['dashboard_data.Humidity', 48],
        co2: ['dashboard_data.CO2', 640],
        outdoorTemperature: ['modules.type=NAModule1.dashboard_data.Temperature', 4.5],
      },
    },
  },
};
