import type { Connector } from '../../connector-schema';
import { GOOGLE_CREDENTIALS_URL } from '../oauth-providers';

export const googleTranslate: Connector = {
  id: 'googleTranslate',
  name: 'Google Translate',
  icon: 'googletranslate',
  docsUrl: 'https://cloud.google.com/translate/docs/reference/rest/v2/translate',
  credentialsUrl: GOOGLE_CREDENTIALS_URL,
  baseUrl: 'https://translation.googleapis.com/language/translate/v2',
  fields: { apiKey: 'secret' },
  auth: { type: 'query', query: { key: '{apiKey}' } },
  test: { request: 'GET /languages' },
  operations: {
    translateText: {
      request: 'POST .',
      params: { text: 'multiline', language: { type: 'id', example: 'de' } },
      sentence: '{text} to {language}',
      json: { q: ['{text}'], target: '{language}', format: 'text' },
      output: {
        text: ['data.translations.0.translatedText', 'Hallo'],
        sourceLanguage: ['data.translations.0.detectedSourceLanguage', 'en'],
      },
      hasCost: true,
    },
    detectLanguage: {
      request: 'POST /detect',
      params: { text: 'multiline' },
      sentence: 'in {text}',
      json: { q: ['{text}'] },
      output: ['data.detections.0.0.language', 'en'],
      hasCost: true,
    },
    listLanguages: {
      request: 'GET /languages',
      query: { target: 'en' },
      items: 'data.languages',
      output: { language: ['language', 'de'], name: ['name', 'German'] },
    },
  },
};
