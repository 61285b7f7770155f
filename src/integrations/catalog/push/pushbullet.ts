import type { Connector } from '../../connector-schema';

export const pushbullet: Connector = {
  id: 'pushbullet',
  name: 'Pushbullet',
  icon: 'pushbullet',
  docsUrl: 'https://docs.pushbullet.com',
  credentialsUrl: 'https://www.pushbullet.com/#settings/account',
  baseUrl: 'https://api.pushbullet.com/v2',
  fields: { accessToken: 'secret' },
  auth: { type: 'header', headers: { 'Access-Token': '{accessToken}' } },
  test: { request: 'GET /users/me', account: 'email' },
  operations: {
    sendNotification: {
      request: 'POST /pushes',
      params: { text: 'multiline', title: 'text?', deviceId: 'id?' },
      sentence: '{text}',
      json: { type: 'note', body: '{text}', title: '{title}', device_iden: '{deviceId}' },
      output: { messageId: ['iden', 'ujpah72o0'] },
    },
    listMessages: {
      request: 'GET /pushes',
      query: { active: true, cursor: '{$page}' },
      items: 'pushes',
      paging: { type: 'cursor', next: 'cursor' },
      output: { id: ['iden', 'ujpah72o0'], title: ['title', 'Backup'], text: ['body', 'Done'] },
    },
    deleteMessage: { request: 'DELETE /pushes/{messageId}', params: { messageId: 'id' } },
    listDevices: {
      request: 'GET /devices',
      query: { active: true, cursor: '{$page}' },
      items: 'devices',
      paging: { type: 'cursor', next: 'cursor' },
      output: { id: ['iden', 'ujpah72o0'], name: ['nickname', 'Laptop'] },
    },
  },
};
