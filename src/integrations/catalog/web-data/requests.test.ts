import { callOperation } from '../../../../test/support/connector-harness';

test('DeepL takes a list of texts and its own authorization scheme', async () => {
  const { request, output } = await callOperation('deepl.translateText', {
    credentials: { apiKey: 'abc:fx', host: 'api-free.deepl.com' },
    params: { text: 'Hello', language: 'de' },
    responses: [{ body: { translations: [{ detected_source_language: 'EN', text: 'Hallo' }] } }],
  });
  expect(request).toMatchObject({
    url: 'https://api-free.deepl.com/v2/translate',
    headers: { authorization: 'DeepL-Auth-Key abc:fx' },
    body: { text: ['Hello'], target_lang: 'DE' },
  });
  expect(output.text).toBe('Hallo');
});

test('Open-Meteo requests air quality from its separate host', async () => {
  const { request } = await callOperation('openMeteo.getAirQuality', {
    params: { latitude: 52.52, longitude: 13.41 },
  });
  expect(request).toMatchObject({
    method: 'GET',
    url: 'https://air-quality-api.open-meteo.com/v1/air-quality',
    query: { latitude: '52.52', longitude: '13.41', current: 'european_aqi,us_aqi,pm2_5' },
  });
});

test('Open-Meteo reads current values and the first day of each daily series', async () => {
  const body = {
    current: { time: '2027-01-08T09:00', temperature_2m: -1.5, wind_speed_10m: 14 },
    daily: {
      time: ['2027-01-08'],
      temperature_2m_min: [-4],
      temperature_2m_max: [2],
      precipitation_probability_max: [65],
    },
  };
  const { request, output } = await callOperation('openMeteo.getForecast', {
    params: { latitude: 50.06, longitude: 19.94 },
    responses: [{ body }],
  });
  expect(request).toMatchObject({
    url: 'https://api.open-meteo.com/v1/forecast',
    query: { latitude: '50.06', longitude: '19.94', timezone: 'auto' },
  });
  expect(output).toEqual({
    temperature: -1.5,
    windSpeed: 14,
    minTemperature: -4,
    maxTemperature: 2,
    rainChancePercent: 65,
  });
});

test('OpenWeather reads the current weather of a city in metric units', async () => {
  const body = {
    weather: [{ id: 600, main: 'Snow', description: 'light snow' }],
    main: { temp: -1.5, feels_like: -5, humidity: 91 },
    wind: { speed: 3.9, deg: 270 },
  };
  const { request, output } = await callOperation('openWeatherMap.getWeather', {
    credentials: { apiKey: 'app-id' },
    params: { city: 'Kraków,PL' },
    responses: [{ body }],
  });
  expect(request).toMatchObject({
    method: 'GET',
    url: 'https://api.openweathermap.org/data/2.5/weather',
    query: { q: 'Kraków,PL', units: 'metric', appid: 'app-id' },
  });
  expect(output).toEqual({
    temperature: -1.5,
    humidityPercent: 91,
    description: 'light snow',
    windSpeed: 3.9,
  });
});

test('OpenStreetMap fails for an id that has no object', async () => {
  await expect(
    callOperation('nominatim.getDetails', { responses: [{ body: [] }] }),
  ).rejects.toThrow('OpenStreetMap');
});
