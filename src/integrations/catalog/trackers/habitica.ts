import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE } from './shared';

export const habitica: Connector = {
  id: 'habitica',
  name: 'Habitica',
  color: '#6133B4',
  docsUrl: 'https://habitica.com/apidoc/',
  credentialsUrl: 'https://habitica.com/user/settings/siteData',
  baseUrl: 'https://habitica.com/api/v3',
  fields: { userId: 'text', apiToken: 'secret' },
  auth: {
    type: 'header',
    headers: {
      'x-api-user': '{userId}',
      'x-api-key': '{apiToken}',
      'x-client': '{userId}-Tapwren',
    },
  },
  test: {
    request: 'GET /user',
    query: { userFields: 'profile.name' },
    account: 'data.profile.name',
  },
  operations: {
    createTask: {
      request: 'POST /tasks/user',
      params: {
        title: 'text',
        type: { type: 'choice', options: { toDo: 'todo', daily: 'daily', habit: 'habit' } },
        notes: 'multiline?',
        dueDate: 'date?',
      },
      sentence: '{title}',
      json: { text: '{title}', type: '{type}', notes: '{notes}', date: '{dueDate}' },
      output: { id: ['data.id', '84c2e874-a8c9-4673-bd31-d97a1a42e9a3'] },
    },
    listTasks: {
      request: 'GET /tasks/user',
      params: {
        type: {
          type: 'choice',
          options: { all: null, toDo: 'todos', daily: 'dailys', habit: 'habits' },
        },
      },
      query: { type: '{type}' },
      items: 'data',
      output: {
        id: ['id', '84c2e874-a8c9-4673-bd31-d97a1a42e9a3'],
        title: ['text', SAMPLE_TITLE],
        type: ['type', 'todo'],
        isCompleted: ['completed', false],
      },
    },
    scoreTask: {
      request: 'POST /tasks/{taskId}/score/{direction}',
      params: {
        taskId: 'id',
        direction: {
          type: 'choice',
          label: 'value',
          options: { positive: 'up', negative: 'down' },
        },
      },
      sentence: '{taskId}',
      output: {
        health: ['data.hp', 48],
        experience: ['data.exp', 120],
        gold: ['data.gp', 31.5],
        level: ['data.lvl', 7],
      },
    },
    getAccount: {
      request: 'GET /user',
      query: { userFields: 'profile.name,stats' },
      output: {
        name: ['data.profile.name', 'Olena'],
        health: ['data.stats.hp', 48],
        experience: ['data.stats.exp', 120],
        gold: ['data.stats.gp', 31.5],
        level: ['data.stats.lvl', 7],
      },
    },
  },
};
