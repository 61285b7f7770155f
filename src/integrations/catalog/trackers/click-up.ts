import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, RANKED_PRIORITY } from './shared';

export const clickUp: Connector = {
  id: 'clickUp',
  name: 'ClickUp',
  icon: 'clickup',
  docsUrl: 'https://developer.clickup.com/reference',
  credentialsUrl: 'https://app.clickup.com/settings/apps',
  baseUrl: 'https://api.clickup.com/api/v2',
  fields: { apiToken: 'secret' },
  auth: { type: 'header', headers: { Authorization: '{apiToken}' } },
  errors: { message: ['err'] },
  test: { request: 'GET /user', account: 'user.username' },
  operations: {
    createTask: {
      request: 'POST /list/{listId}/task',
      params: {
        title: 'text',
        listId: 'id',
        description: 'multiline?',
        priority: RANKED_PRIORITY,
        dueDate: 'date?',
      },
      sentence: '{title}',
      json: {
        name: '{title}',
        description: '{description}',
        priority: '{priority}',
        due_date: '{dueDate|unixMs}',
        due_date_time: { $if: 'dueDate', then: true },
      },
      output: { id: ['id', '86b0x4k2m'], url: ['url', 'https://app.clickup.com/t/86b0x4k2m'] },
    },
    listTasks: {
      request: 'GET /list/{listId}/task',
      params: { listId: 'id', state: { type: 'choice', options: { open: null, all: true } } },
      sentence: 'in {listId}',
      query: { include_closed: '{state}', page: '{$page}' },
      items: 'tasks',
      paging: { type: 'page', pageSize: 100, start: 0 },
      output: {
        id: ['id', '86b0x4k2m'],
        title: ['name', SAMPLE_TITLE],
        status: ['status.status', 'to do'],
        url: ['url', 'https://app.clickup.com/t/86b0x4k2m'],
      },
    },
    updateTask: {
      request: 'PUT /task/{taskId}',
      params: {
        taskId: 'id',
        status: { type: 'text', isOptional: true, example: 'complete' },
        title: 'text?',
        description: 'multiline?',
        priority: RANKED_PRIORITY,
        dueDate: 'date?',
      },
      sentence: '{taskId}',
      json: {
        status: '{status}',
        name: '{title}',
        description: '{description}',
        priority: '{priority}',
        due_date: '{dueDate|unixMs}',
        due_date_time: { $if: 'dueDate', then: true },
      },
    },
    addComment: {
      request: 'POST /task/{taskId}/comment',
      params: { comment: 'multiline', taskId: 'id' },
      sentence: '{comment} to {taskId}',
      json: { comment_text: '{comment}', notify_all: false },
      output: { id: ['id', '90140031'] },
    },
  },
};
