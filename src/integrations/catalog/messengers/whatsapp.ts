import type { Connector } from '../../connector-schema';

export const whatsapp: Connector = {
  id: 'whatsapp',
  name: 'WhatsApp Business',
  icon: 'whatsapp',
  docsUrl: 'https://developers.facebook.com/docs/whatsapp/cloud-api/reference',
  credentialsUrl: 'https://developers.facebook.com/apps',
  baseUrl: 'https://graph.facebook.com/{apiVersion}',
  fields: {
    token: { type: 'secret', label: 'accessToken' },
    phoneNumberId: 'text',
    apiVersion: { type: 'text', default: 'v24.0' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /{phoneNumberId}', account: 'display_phone_number' },
  operations: {
    sendMessage: {
      request: 'POST /{phoneNumberId}/messages',
      params: { text: 'multiline', phoneNumber: { type: 'id', example: '+15555550100' } },
      sentence: '{text} to {phoneNumber}',
      json: {
        messaging_product: 'whatsapp',
        to: '{phoneNumber}',
        type: 'text',
        text: { body: '{text}' },
      },
      output: { messageId: ['messages.0.id', 'wamid.HBgL'] },
      hasCost: true,
    },
    sendTemplate: {
      request: 'POST /{phoneNumberId}/messages',
      params: {
        name: { type: 'id', example: 'hello_world' },
        phoneNumber: { type: 'id', example: '+15555550100' },
        language: { type: 'id', default: 'en_US' },
      },
      sentence: '{name} to {phoneNumber}',
      json: {
        messaging_product: 'whatsapp',
        to: '{phoneNumber}',
        type: 'template',
        template: { name: '{name}', language: { code: '{language}' } },
      },
      output: { messageId: ['messages.0.id', 'wamid.HBgL'] },
      hasCost: true,
    },
    sendFile: {
      before: [
        {
          request: 'POST /{phoneNumberId}/media',
          multipart: { messaging_product: 'whatsapp', type: '{file|mimeType}', file: '{file}' },
          save: { mediaId: ['id', '1037543291543636'] },
        },
      ],
      request: 'POST /{phoneNumberId}/messages',
      params: {
        file: 'file',
        phoneNumber: { type: 'id', example: '+15555550100' },
        caption: 'text?',
      },
      sentence: '{file} to {phoneNumber}',
      json: {
        messaging_product: 'whatsapp',
        to: '{phoneNumber}',
        type: 'document',
        document: { id: '{mediaId}', filename: '{file|name}', caption: '{caption}' },
      },
      output: { messageId: ['messages.0.id', 'wamid.HBgL'] },
      hasCost: true,
    },
    listTemplates: {
      request: 'GET /{accountId}/message_templates',
      params: { accountId: 'id' },
      items: 'data',
      paging: { type: 'url', next: 'paging.next' },
      output: {
        name: ['name', 'hello_world'],
        language: ['language', 'en_US'],
        status: ['status', 'APPROVED'],
      },
    },
  },
};
