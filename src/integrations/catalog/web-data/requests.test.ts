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
