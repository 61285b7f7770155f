import type { Connector } from '../../connector-schema';
import { GOOGLE_CREDENTIALS_URL, defineGoogleAuth } from '../oauth-providers';
import { SAMPLE_TITLE } from './shared';

export const googleTasks: Connector = {
  id: 'googleTasks',
  name: 'Google Tasks',
  icon: 'googletasks',
  docsUrl: 'https://developers.google.com/workspace/tasks/reference/rest',
  credentialsUrl: GOOGLE_CREDENTIALS_URL,
  baseUrl: 'https://tasks.googleapis.com/tasks/v1',
  auth: defineGoogleAuth('tasks'),
  test: { request: 'GET /users/@me/lists' },
  operations: {
    // Google keeps only the UTC date of `due`, so the local date is sent as midnight in UTC.
    createTask: {
      request: 'POST /lists/{listId}/tasks',
      params: {
        title: 'text',
        notes: 'multiline?',
        dueDate: 'date?',
        listId: { type: 'id', default: '@default' },
      },
      sentence: '{title}',
      json: { title: '{title}', notes: '{notes}', due: '{dueDate|date}T00:00:00Z' },
      output: { id: ['id', 'cUpXN2x1b0ZfT3dRbQ'] },
    },
    listTasks: {
      request: 'GET /lists/{listId}/tasks',
      params: {
        listId: { type: 'id', default: '@default' },
        state: { type: 'choice', options: { open: false, all: true } },
      },
      query: {
        showCompleted: '{state}',
        showHidden: '{state}',
        maxResults: 100,
        pageToken: '{$page}',
      },
      items: 'items',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: {
        id: ['id', 'cUpXN2x1b0ZfT3dRbQ'],
        title: ['title', SAMPLE_TITLE],
        status: ['status', 'needsAction'],
        dueDate: ['due', '2027-03-01T00:00:00.000Z'],
      },
    },
    updateTask: {
      request: 'PATCH /lists/{listId}/tasks/{taskId}',
      params: {
        taskId: 'id',
        isCompleted: {
          type: 'choice',
          isOptional: true,
          options: { true: 'completed', false: 'needsAction' },
        },
        title: 'text?',
        notes: 'multiline?',
        dueDate: 'date?',
        listId: { type: 'id', default: '@default' },
      },
      sentence: '{taskId}',
      json: {
        status: '{isCompleted}',
        title: '{title}',
        notes: '{notes}',
        due: '{dueDate|date}T00:00:00Z',
      },
    },
    deleteTask: {
      request: 'DELETE /lists/{listId}/tasks/{taskId}',
      params: { taskId: 'id', listId: { type: 'id', default: '@default' } },
      sentence: '{taskId}',
    },
    listTaskLists: {
      request: 'GET /users/@me/lists',
      query: { maxResults: 100, pageToken: '{$page}' },
      items: 'items',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: { id: ['id', 'MDk3NTEwMjQ2MzM'], name: ['title', 'Home'] },
    },
  },
};
