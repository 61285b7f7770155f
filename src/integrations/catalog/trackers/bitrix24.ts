import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_TIME } from './shared';

export const bitrix24: Connector = {
  id: 'bitrix24',
  name: 'Bitrix24',
  color: '#0B8FCB',
  keywords: 'CRM',
  docsUrl: 'https://apidocs.bitrix24.com/',
  baseUrl: 'https://{host}/rest/{userId}/{token}',
  fields: {
    host: { type: 'host', example: 'example.bitrix24.com' },
    userId: 'text',
    token: 'secret',
  },
  auth: { type: 'path' },
  errors: { when: [{ path: 'error' }] },
  test: { request: 'POST /profile', isReadOnly: true, account: 'result.NAME' },
  operations: {
    createTask: {
      request: 'POST /tasks.task.add',
      params: {
        title: 'text',
        description: 'multiline?',
        dueDate: 'date?',
        assignee: { type: 'id', isOptional: true, label: 'userId' },
      },
      sentence: '{title}',
      json: {
        fields: {
          TITLE: '{title}',
          DESCRIPTION: '{description}',
          DEADLINE: "{dueDate|format:yyyy-MM-dd'T'HH:mm:ssxxx}",
          RESPONSIBLE_ID: { $if: 'assignee', then: '{assignee}', else: '{userId}' },
        },
      },
      output: { id: ['result.task.id', '8017'] },
    },
    listTasks: {
      request: 'POST /tasks.task.list',
      isReadOnly: true,
      params: {
        state: {
          type: 'choice',
          options: { open: { '!REAL_STATUS': 5 }, closed: { REAL_STATUS: 5 }, all: null },
        },
      },
      json: {
        filter: { RESPONSIBLE_ID: '{userId}', '...': '{state}' },
        select: ['ID', 'TITLE', 'DEADLINE'],
        start: '{$page}',
      },
      items: 'result.tasks',
      paging: { type: 'cursor', next: 'next' },
      output: {
        id: ['id', '8017'],
        title: ['title', SAMPLE_TITLE],
        dueDate: ['deadline', SAMPLE_TIME],
      },
    },
    completeTask: {
      request: 'POST /tasks.task.complete',
      params: { taskId: 'id' },
      sentence: '{taskId}',
      json: { taskId: '{taskId}' },
    },
    createLead: {
      request: 'POST /crm.lead.add',
      params: {
        title: 'text',
        firstName: 'text?',
        lastName: 'text?',
        phoneNumber: 'text?',
        email: 'text?',
        comment: 'multiline?',
      },
      sentence: '{title}',
      json: {
        fields: {
          TITLE: '{title}',
          NAME: '{firstName}',
          LAST_NAME: '{lastName}',
          PHONE: [{ VALUE: '{phoneNumber}', VALUE_TYPE: 'WORK' }],
          EMAIL: [{ VALUE: '{email}', VALUE_TYPE: 'WORK' }],
          COMMENTS: '{comment}',
        },
      },
      output: { id: ['result', '3465'] },
    },
    sendMessage: {
      request: 'POST /im.message.add',
      params: { text: 'multiline', chatId: { type: 'id', example: 'chat12' } },
      sentence: '{text} to {chatId}',
      json: { DIALOG_ID: '{chatId}', MESSAGE: '{text}' },
      output: { messageId: ['result', '34239'] },
    },
  },
};
