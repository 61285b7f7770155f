import type { Connector } from '../../connector-schema';
import { SAMPLE_TIME } from './shared';

const TIME_ENTRY_FIELDS = {
  created_with: 'Tapwren',
  workspace_id: '{workspaceId|number}',
  description: '{description}',
  project_id: '{projectId|number}',
};

export const togglTrack: Connector = {
  id: 'togglTrack',
  name: 'Toggl Track',
  icon: 'toggltrack',
  docsUrl: 'https://engineering.toggl.com/docs/',
  credentialsUrl: 'https://track.toggl.com/profile',
  baseUrl: 'https://api.track.toggl.com/api/v9',
  fields: { apiToken: 'secret', workspaceId: { type: 'text', example: '7712345' } },
  auth: { type: 'basic', username: '{apiToken}', password: 'api_token' },
  test: { request: 'GET /workspaces/{workspaceId}', account: 'name' },
  operations: {
    startTimer: {
      request: 'POST /workspaces/{workspaceId}/time_entries',
      params: { description: 'text', projectId: 'id?' },
      sentence: '{description}',
      json: { ...TIME_ENTRY_FIELDS, start: '{$now}', duration: -1 },
      output: { id: ['id', '3436694100'] },
    },
    stopTimer: {
      request: 'PATCH /workspaces/{workspaceId}/time_entries/{timeEntryId}/stop',
      params: { timeEntryId: 'id' },
      sentence: '{timeEntryId}',
      output: { durationSeconds: ['duration', 5400] },
    },
    getRunningTimer: {
      request: 'GET /me/time_entries/current',
      output: {
        id: ['id', '3436694100'],
        description: ['description', 'Site visit'],
        start: ['start', SAMPLE_TIME],
      },
    },
    createTimeEntry: {
      request: 'POST /workspaces/{workspaceId}/time_entries',
      params: { description: 'text', start: 'date', end: 'date', projectId: 'id?' },
      sentence: '{description}',
      json: { ...TIME_ENTRY_FIELDS, start: '{start}', stop: '{end}' },
      output: { id: ['id', '3436694100'] },
    },
    listTimeEntries: {
      request: 'GET /me/time_entries',
      params: { since: 'date' },
      sentence: 'from {since}',
      query: { start_date: '{since}', end_date: '{$now}' },
      items: '',
      output: {
        id: ['id', '3436694100'],
        description: ['description', 'Site visit'],
        start: ['start', SAMPLE_TIME],
        durationSeconds: ['duration', 5400],
      },
    },
    listProjects: {
      request: 'GET /workspaces/{workspaceId}/projects',
      query: { active: true, per_page: 200, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 200 },
      output: { id: ['id', '193791'], name: ['name', 'Home'] },
    },
  },
};
