import type { Connector, Operation } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_DATE } from './shared';

const TASK_LISTING: Pick<Operation, 'items' | 'paging' | 'output'> = {
  items: 'results',
  paging: { type: 'cursor', next: 'next_cursor' },
  output: {
    id: ['id', '6X7rM8997g3RQmvh'],
    title: ['content', SAMPLE_TITLE],
    dueDate: ['due.date', SAMPLE_DATE],
  },
};

export const todoist: Connector = {
  id: 'todoist',
  name: 'Todoist',
  icon: 'todoist',
  docsUrl: 'https://developer.todoist.com/api/v1/',
  credentialsUrl: 'https://app.todoist.com/app/settings/integrations/developer',
  baseUrl: 'https://api.todoist.com/api/v1',
  fields: { token: { type: 'secret', label: 'apiToken' } },
  auth: { type: 'bearer' },
  test: { request: 'GET /user', account: 'full_name' },
  operations: {
    createTask: {
      request: 'POST /tasks',
      params: {
        title: 'text',
        description: 'multiline?',
        dueDate: 'date?',
        priority: {
          type: 'choice',
          isOptional: true,
          options: { normal: 1, medium: 2, high: 3, urgent: 4 },
        },
        projectId: 'id?',
        labels: 'list?',
      },
      sentence: '{title}',
      json: {
        content: '{title}',
        description: '{description}',
        due_datetime: '{dueDate}',
        priority: '{priority}',
        project_id: '{projectId}',
        labels: { $each: 'labels', as: '{$item|text}' },
      },
      output: { id: ['id', '6X7rM8997g3RQmvh'] },
    },
    createTaskFromText: {
      request: 'POST /tasks/quick',
      params: { text: { type: 'text', example: 'Buy milk tomorrow at 9 #Home p1' } },
      sentence: '{text}',
      json: { text: '{text}' },
      output: {
        id: ['id', '6X7rM8997g3RQmvh'],
        title: ['content', 'Buy milk'],
        dueDate: ['due.date', SAMPLE_DATE],
      },
    },
    listTasks: {
      request: 'GET /tasks',
      params: { projectId: 'id?' },
      query: { project_id: '{projectId}', limit: 200, cursor: '{$page}' },
      ...TASK_LISTING,
    },
    searchTasks: {
      request: 'GET /tasks/filter',
      params: { filter: { type: 'text', default: 'today | overdue' } },
      sentence: 'for {filter}',
      query: { query: '{filter}', limit: 200, cursor: '{$page}' },
      ...TASK_LISTING,
    },
    completeTask: {
      request: 'POST /tasks/{taskId}/close',
      params: { taskId: 'id' },
      sentence: '{taskId}',
    },
    listProjects: {
      request: 'GET /projects',
      query: { limit: 200, cursor: '{$page}' },
      items: 'results',
      paging: { type: 'cursor', next: 'next_cursor' },
      output: { id: ['id', '6Jf8VQXxpwv56VQ7'], name: ['name', 'Home'] },
    },
  },
};
