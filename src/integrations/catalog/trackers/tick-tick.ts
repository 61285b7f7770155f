import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE } from './shared';

export const tickTick: Connector = {
  id: 'tickTick',
  name: 'TickTick',
  icon: 'ticktick',
  docsUrl: 'https://developer.ticktick.com/api',
  credentialsUrl: 'https://developer.ticktick.com/manage',
  baseUrl: 'https://api.ticktick.com/open/v1',
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://ticktick.com/oauth/authorize',
    tokenUrl: 'https://ticktick.com/oauth/token',
    scope: 'tasks:read tasks:write',
    clientSecret: 'required',
    usesBasicClientAuth: true,
  },
  errors: { message: ['errorMessage'] },
  test: { request: 'GET /project' },
  operations: {
    createTask: {
      request: 'POST /task',
      params: {
        title: 'text',
        projectId: 'id',
        notes: 'multiline?',
        dueDate: 'date?',
        priority: { type: 'choice', isOptional: true, options: { low: 1, medium: 3, high: 5 } },
      },
      sentence: '{title}',
      json: {
        title: '{title}',
        content: '{notes}',
        dueDate: "{dueDate|format:yyyy-MM-dd'T'HH:mm:ssxx}",
        priority: '{priority}',
        projectId: '{projectId}',
      },
      output: {
        id: ['id', '65f1c2a48f08c1a2b3d4e5f6'],
        projectId: ['projectId', '6226ff9877acee87727f6bca'],
      },
    },
    updateTask: {
      request: 'POST /task/{taskId}',
      params: {
        projectId: 'id',
        taskId: 'id',
        title: 'text?',
        notes: 'multiline?',
        dueDate: 'date?',
      },
      sentence: '{taskId}',
      json: {
        id: '{taskId}',
        projectId: '{projectId}',
        title: '{title}',
        content: '{notes}',
        dueDate: "{dueDate|format:yyyy-MM-dd'T'HH:mm:ssxx}",
      },
    },
    completeTask: {
      request: 'POST /project/{projectId}/task/{taskId}/complete',
      params: { projectId: 'id', taskId: 'id' },
      sentence: '{taskId}',
    },
    listTasks: {
      request: 'GET /project/{projectId}/data',
      params: { projectId: 'id' },
      sentence: 'in {projectId}',
      items: 'tasks',
      output: {
        id: ['id', '65f1c2a48f08c1a2b3d4e5f6'],
        title: ['title', SAMPLE_TITLE],
        dueDate: ['dueDate', '2027-03-01T09:00:00.000+0000'],
      },
    },
    listProjects: {
      request: 'GET /project',
      items: '',
      output: { id: ['id', '6226ff9877acee87727f6bca'], name: ['name', 'Home'] },
    },
  },
};
