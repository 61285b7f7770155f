import type { Connector } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';
import { SAMPLE_TITLE } from './shared';

export const microsoftToDo: Connector = {
  id: 'microsoftToDo',
  name: 'Microsoft To Do',
  color: '#2564CF',
  keywords: 'todo',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/todo-overview',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0/me/todo',
  auth: defineMicrosoftAuth('Tasks.ReadWrite'),
  test: { request: 'GET /lists' },
  operations: {
    createTask: {
      request: 'POST /lists/{listId}/tasks',
      params: {
        title: 'text',
        listId: 'id',
        notes: 'multiline?',
        dueDate: 'date?',
        priority: {
          type: 'choice',
          isOptional: true,
          options: { low: 'low', normal: 'normal', high: 'high' },
        },
      },
      sentence: '{title}',
      json: {
        title: '{title}',
        body: { content: '{notes}', contentType: 'text' },
        dueDateTime: {
          $if: 'dueDate',
          then: { dateTime: '{dueDate|date}T00:00:00', timeZone: '{$timeZone}' },
        },
        importance: '{priority}',
      },
      output: { id: ['id', 'AAMkADIyAAAhrbPWAAA='] },
    },
    listTasks: {
      request: 'GET /lists/{listId}/tasks',
      params: {
        listId: 'id',
        state: { type: 'choice', options: { open: "status ne 'completed'", all: null } },
      },
      sentence: 'in {listId}',
      query: { $filter: '{state}' },
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: {
        id: ['id', 'AAMkADIyAAAhrbPWAAA='],
        title: ['title', SAMPLE_TITLE],
        status: ['status', 'notStarted'],
        dueDateUtc: ['dueDateTime.dateTime', '2027-03-01T00:00:00.0000000'],
      },
    },
    updateTask: {
      request: 'PATCH /lists/{listId}/tasks/{taskId}',
      params: {
        listId: 'id',
        taskId: 'id',
        isCompleted: {
          type: 'choice',
          isOptional: true,
          options: { true: 'completed', false: 'notStarted' },
        },
        title: 'text?',
        notes: 'multiline?',
      },
      sentence: '{taskId}',
      json: {
        status: '{isCompleted}',
        title: '{title}',
        body: { content: '{notes}', contentType: 'text' },
      },
    },
    deleteTask: {
      request: 'DELETE /lists/{listId}/tasks/{taskId}',
      params: { listId: 'id', taskId: 'id' },
      sentence: '{taskId}',
    },
    listTaskLists: {
      request: 'GET /lists',
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: { id: ['id', 'AAMkADIyAAAAABrJAAA='], name: ['displayName', 'Home'] },
    },
  },
};
