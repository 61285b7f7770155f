import type { Connector } from '../../connector-schema';

export const signalCli: Connector = {
  id: 'signalCli',
  name: 'Signal gateway',
  icon: 'signal',
  keywords: 'signal-cli',
  docsUrl: 'https://bbernhard.github.io/signal-cli-rest-api/',
  credentialsUrl: 'https://github.com/bbernhard/signal-cli-rest-api',
  baseUrl: '{serverUrl}',
  fields: { serverUrl: 'url', ownNumber: { type: 'text', example: '+15555550100' } },
  auth: { type: 'none' },
  test: { request: 'GET /v1/about' },
  operations: {
    sendMessage: {
      request: 'POST /v2/send',
      params: { text: 'multiline', to: 'list' },
      sentence: '{text} to {to}',
      json: { number: '{ownNumber}', recipients: '{to}', message: '{text}' },
    },
    // Receiving removes the messages from Signal's queue.
    listMessages: {
      request: 'GET /v1/receive/{ownNumber}',
      isReadOnly: false,
      items: '',
      output: {
        sender: ['envelope.source', '+15555550101'],
        text: ['envelope.dataMessage.message', 'Hello'],
      },
    },
    listGroups: {
      request: 'GET /v1/groups/{ownNumber}',
      items: '',
      output: { id: ['id', 'group.abc'], name: ['name', 'Family'] },
    },
    listAccounts: { request: 'GET /v1/accounts', output: ['', ['+15555550100']] },
  },
};
