import type { Connector } from '../../connector-schema';

export const netatmo: Connector = {
  id: 'netatmo',
  name: 'Netatmo',
  color: '#B45309',
  docsUrl: 'https://dev.netatmo.com/apidocumentation/energy',
  credentialsUrl: 'https://dev.netatmo.com/apps',
  baseUrl: 'https://api.netatmo.com/api',
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://api.netatmo.com/oauth2/authorize',
    tokenUrl: 'https://api.netatmo.com/oauth2/token',
    scope: 'read_station read_thermostat write_thermostat',
    clientSecret: 'required',
  },
  errors: { unauthorized: [{ path: 'error.code', oneOf: [2, 3] }] },
  test: { request: 'GET /homesdata', account: 'body.user.email' },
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
    listHomes: {
      request: 'GET /homesdata',
      items: 'body.homes',
      output: { id: ['id', '5954'], name: ['name', 'Home'] },
    },
    listRooms: {
      request: 'GET /homestatus',
      params: { homeId: 'id' },
      query: { home_id: '{homeId}' },
      items: 'body.home.rooms',
      output: {
        id: ['id', '2255'],
        temperature: ['therm_measured_temperature', 20.5],
        targetTemperature: ['therm_setpoint_temperature', 21],
      },
    },
    setTemperature: {
      request: 'POST /setroomthermpoint',
      params: {
        homeId: 'id',
        roomId: 'id',
        temperature: { type: 'number', min: 5, max: 30, example: 21 },
      },
      sentence: 'to {temperature}',
      query: { home_id: '{homeId}', room_id: '{roomId}', mode: 'manual', temp: '{temperature}' },
    },
    setMode: {
      request: 'POST /setthermmode',
      params: {
        homeId: 'id',
        mode: { type: 'choice', options: { schedule: 'schedule', away: 'away', frostGuard: 'hg' } },
      },
      sentence: 'to {mode}',
      query: { home_id: '{homeId}', mode: '{mode}' },
    },
  },
};
