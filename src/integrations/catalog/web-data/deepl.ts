import type { Connector } from '../../connector-schema';

export const deepl: Connector = {
  id: 'deepl',
  name: 'DeepL',
  icon: 'deepl',
  docsUrl: 'https://developers.deepl.com/api-reference/translate',
  credentialsUrl: 'https://www.deepl.com/your-account/keys',
  baseUrl: 'https://{host}/v2',
  fields: {
    apiKey: 'secret',
    host: { type: 'host', options: ['api-free.deepl.com', 'api.deepl.com'] },
  },
  auth: { type: 'header', headers: { Authorization: 'DeepL-Auth-Key {apiKey}' } },
  test: { request: 'GET /usage' },
  operations: {
    translateText: {
      request: 'POST /translate',
      params: { text: 'multiline', language: { type: 'id', example: 'DE' } },
      sentence: '{text} to {language}',
      json: { text: ['{text}'], target_lang: '{language|upper}' },
      output: {
        text: ['translations.0.text', 'Hallo'],
        sourceLanguage: ['translations.0.detected_source_language', 'EN'],
      },
    },
    improveText: {
      request: 'POST /write/rephrase',
      params: { text: 'multiline' },
      sentence: '{text}',
      json: { text: ['{text}'] },
      output: ['improvements.0.text', 'Hello there'],
    },
    getUsage: {
      request: 'GET /usage',
      output: {
        characterCount: ['character_count', 1800],
        characterLimit: ['character_limit', 500000],
      },
    },
  },
};
