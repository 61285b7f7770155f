import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, ISSUE_KEY } from './shared';

export const youTrack: Connector = {
  id: 'youTrack',
  name: 'YouTrack',
  color: '#D6207E',
  keywords: 'JetBrains',
  docsUrl: 'https://www.jetbrains.com/help/youtrack/devportal/youtrack-rest-api.html',
  credentialsUrl: 'https://www.jetbrains.com/help/youtrack/devportal/Manage-Permanent-Token.html',
  baseUrl: '{serverUrl}/api',
  fields: {
    serverUrl: { type: 'url', example: 'https://example.youtrack.cloud' },
    token: 'secret',
  },
  auth: { type: 'bearer' },
  headers: { Accept: 'application/json' },
  test: { request: 'GET /users/me', query: { fields: 'login' }, account: 'login' },
  operations: {
    createIssue: {
      request: 'POST /issues',
      params: {
        title: 'text',
        projectId: { type: 'id', example: '0-3' },
        description: 'multiline?',
      },
      sentence: '{title}',
      query: { fields: 'idReadable' },
      json: { project: { id: '{projectId}' }, summary: '{title}', description: '{description}' },
      output: { id: ['idReadable', 'HOME-42'] },
    },
    searchIssues: {
      request: 'GET /issues',
      params: { query: { type: 'text', default: 'for: me #Unresolved' } },
      sentence: 'for {query}',
      query: {
        query: '{query}',
        fields: 'idReadable,summary,description',
        $top: 100,
        $skip: '{$page}',
      },
      items: '',
      paging: { type: 'offset', pageSize: 100 },
      output: {
        id: ['idReadable', 'HOME-42'],
        title: ['summary', SAMPLE_TITLE],
        description: ['description', 'Under the sink'],
      },
    },
    updateIssue: {
      request: 'POST /issues/{issueId}',
      params: { issueId: ISSUE_KEY, title: 'text?', description: 'multiline?' },
      sentence: '{issueId}',
      json: { summary: '{title}', description: '{description}' },
    },
    addComment: {
      request: 'POST /issues/{issueId}/comments',
      params: { comment: 'multiline', issueId: ISSUE_KEY },
      sentence: '{comment} to {issueId}',
      query: { fields: 'id' },
      json: { text: '{comment}' },
      output: { id: ['id', '4-190'] },
    },
    runCommand: {
      request: 'POST /commands',
      params: { command: { type: 'text', example: 'State Fixed' }, issueId: ISSUE_KEY },
      sentence: '{command} on {issueId}',
      json: { query: '{command}', issues: [{ idReadable: '{issueId}' }] },
    },
    listProjects: {
      request: 'GET /admin/projects',
      query: { fields: 'id,name', $top: 100, $skip: '{$page}' },
      items: '',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', '0-3'], name: ['name', 'Home'] },
    },
  },
};
