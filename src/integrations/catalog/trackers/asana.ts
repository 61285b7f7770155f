import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_DATE, OPTIONAL_ID } from './shared';

export const asana: Connector = {
  id: 'asana',
  name: 'Asana',
  icon: 'asana',
  docsUrl: 'https://developers.asana.com/reference/rest-api-reference',
  credentialsUrl: 'https://app.asana.com/0/my-apps',
  baseUrl: 'https://app.asana.com/api/1.0',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /users/me', account: 'data.name' },
  operations: {
    createTask: {
      request: 'POST /tasks',
      params: {
        title: 'text',
        projectId: 'id',
        notes: 'multiline?',
        dueDate: 'date?',
        assignee: { type: 'id', isOptional: true, example: 'me' },
      },
      sentence: '{title}',
      json: {
        data: {
          name: '{title}',
          projects: ['{projectId}'],
          notes: '{notes}',
          due_on: '{dueDate|date}',
          assignee: '{assignee}',
        },
      },
      output: {
        id: ['data.gid', '1206843210987654'],
        url: ['data.permalink_url', 'https://app.asana.com/0/1206/1206843210987654'],
      },
    },
    listTasks: {
      request: 'GET /tasks',
      params: { projectId: 'id', state: { type: 'choice', options: { open: 'now', all: null } } },
      sentence: 'in {projectId}',
      query: {
        project: '{projectId}',
        completed_since: '{state}',
        opt_fields: 'name,completed,due_on',
        limit: 100,
        offset: '{$page}',
      },
      items: 'data',
      paging: { type: 'cursor', next: 'next_page.offset' },
      output: {
        id: ['gid', '1206843210987654'],
        title: ['name', SAMPLE_TITLE],
        isCompleted: ['completed', false],
        dueDate: ['due_on', SAMPLE_DATE],
      },
    },
    updateTask: {
      request: 'PUT /tasks/{taskId}',
      params: {
        taskId: 'id',
        isCompleted: 'boolean?',
        title: 'text?',
        notes: 'multiline?',
        dueDate: 'date?',
      },
      sentence: '{taskId}',
      json: {
        data: {
          completed: '{isCompleted}',
          name: '{title}',
          notes: '{notes}',
          due_on: '{dueDate|date}',
        },
      },
    },
    addComment: {
      request: 'POST /tasks/{taskId}/stories',
      params: { comment: 'multiline', taskId: 'id' },
      sentence: '{comment} to {taskId}',
      json: { data: { text: '{comment}' } },
      output: { id: ['data.gid', '1206843210990001'] },
    },
    // Asana refuses a page size without a workspace.
    listProjects: {
      request: 'GET /projects',
      params: { workspaceId: OPTIONAL_ID },
      query: {
        workspace: '{workspaceId}',
        archived: false,
        limit: { $if: 'workspaceId', then: 100 },
        offset: '{$page}',
      },
      items: 'data',
      paging: { type: 'cursor', next: 'next_page.offset' },
      output: { id: ['gid', '1206843210000001'], name: ['name', 'Home'] },
    },
  },
};
