import type { Connector, Operation } from '../../connector-schema';

const SENT_MESSAGE: Operation['output'] = { messageId: ['result.message_id', 412] };
const SILENT = { type: 'boolean', isAdvanced: true } as const;

function defineUpload(methodName: string, filePartName: string): Operation {
  return {
    request: `POST /${methodName}`,
    params: { file: 'file', caption: 'text?', chatId: 'id', isSilent: SILENT },
    sentence: '{file}',
    multipart: {
      chat_id: '{chatId}',
      caption: '{caption}',
      disable_notification: '{isSilent}',
      [filePartName]: '{file}',
    },
    output: SENT_MESSAGE,
  };
}

export const telegram: Connector = {
  id: 'telegram',
  name: 'Telegram',
  icon: 'telegram',
  keywords: 'bot',
  docsUrl: 'https://core.telegram.org/bots/api',
  credentialsUrl: 'https://t.me/BotFather',
  baseUrl: 'https://api.telegram.org/bot{token}',
  fields: { token: { type: 'secret', label: 'botToken' }, chatId: 'text?' },
  auth: { type: 'path' },
  errors: { when: [{ path: 'ok', equals: false }], message: ['description'] },
  test: { request: 'GET /getMe', account: 'result.username' },
  operations: {
    sendMessage: {
      request: 'POST /sendMessage',
      params: {
        text: 'multiline',
        chatId: 'id',
        format: {
          type: 'choice',
          options: { plainText: null, html: 'HTML', markdown: 'MarkdownV2' },
          isAdvanced: true,
        },
        isSilent: SILENT,
      },
      sentence: '{text}',
      json: {
        chat_id: '{chatId}',
        text: '{text}',
        parse_mode: '{format}',
        disable_notification: '{isSilent}',
      },
      output: SENT_MESSAGE,
    },
    sendPhoto: defineUpload('sendPhoto', 'photo'),
    sendFile: defineUpload('sendDocument', 'document'),
    sendLocation: {
      request: 'POST /sendLocation',
      params: {
        latitude: { type: 'number', min: -90, max: 90, example: 50.45 },
        longitude: { type: 'number', min: -180, max: 180, example: 30.52 },
        chatId: 'id',
      },
      json: { chat_id: '{chatId}', latitude: '{latitude}', longitude: '{longitude}' },
      output: SENT_MESSAGE,
    },
    listMessages: {
      request: 'GET /getUpdates',
      params: { firstUpdateId: 'integer?' },
      query: { offset: '{firstUpdateId}', allowed_updates: '["message"]' },
      items: 'result',
      output: {
        updateId: ['update_id', 815_320_114],
        chatId: ['message.chat.id', '184220371'],
        sender: ['message.from.first_name', 'Olena'],
        text: ['message.text', 'Is the heating on?'],
      },
    },
  },
};
