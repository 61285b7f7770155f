import type { Connector } from '../../connector-schema';
import { SAMPLE_TIME } from './shared';

export const clockify: Connector = {
  id: 'clockify',
  name: 'Clockify',
  icon: 'clockify',
  docsUrl: 'https://docs.clockify.me/',
  credentialsUrl: 'https://app.clockify.me/manage-api-keys',
  baseUrl: 'https://api.clockify.me/api/v1',
  fields: { apiKey: 'secret', workspaceId: 'text' },
  auth: { type: 'header', headers: { 'X-Api-Key': '{apiKey}' } },
  test: { request: 'GET /workspaces/{workspaceId}', account: 'name' },
  operations: {
    startTimer: {
      request: 'POST /workspaces/{workspaceId}/time-entries',
      params: { description: 'text', projectId: 'id?' },
      sentence: '{description}',
      json: { description: '{description}', projectId: '{projectId}', start: '{$now}' },
      output: { id: ['id', '65f1c2a4b079873a5f8e2c11'] },
    },
    stopTimer: {
      before: [{ request: 'GET /user', save: { userId: ['id', '5a0ab5acb07987125438b60f'] } }],
      request: 'PATCH /workspaces/{workspaceId}/user/{userId}/time-entries',
      json: { end: '{$now}' },
      output: {
        id: ['id', '65f1c2a4b079873a5f8e2c11'],
        start: ['timeInterval.start', SAMPLE_TIME],
      },
    },
    createTimeEntry: {
      request: 'POST /workspaces/{workspaceId}/time-entries',
      params: { description: 'text', start: 'date', end: 'date', projectId: 'id?' },
      sentence: '{description}',
      json: {
        description: '{description}',
        projectId: '{projectId}',
        start: '{start}',
        end: '{end}',
      },
      output: { id: ['id', '65f1c2a4b079873a5f8e2c11'] },
    },
    // Clockify reads the start filter in the user's time zone, despite its Z.
    listTimeEntries: {
      before: [{ request: 'GET /user', save: { userId: ['id', '5a0ab5acb07987125438b60f'] } }],
      request: 'GET /workspaces/{workspaceId}/user/{userId}/time-entries',
      params: { since: 'date?' },
      query: { start: "{since|format:yyyy-MM-dd'T'HH:mm:ss}Z", 'page-size': 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: {
        id: ['id', '65f1c2a4b079873a5f8e2c11'],
        description: ['description', 'Site visit'],
        start: ['timeInterval.start', SAMPLE_TIME],
        end: ['timeInterval.end', '2027-03-01T10:30:00Z'],
      },
    },
    deleteTimeEntry: {
      request: 'DELETE /workspaces/{workspaceId}/time-entries/{timeEntryId}',
      params: { timeEntryId: 'id' },
      sentence: '{timeEntryId}',
    },
    listProjects: {
      request: 'GET /workspaces/{workspaceId}/projects',
      query: { archived: false, 'page-size': 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: { id: ['id', '5b641568b07987035750505e'], name: ['name', 'Home'] },
    },
  },
};
