import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, ISSUE_KEY } from './shared';

export const yandexTracker: Connector = {
  id: 'yandexTracker',
  name: 'Yandex Tracker',
  color: '#3F6FD9',
  docsUrl: 'https://yandex.cloud/en/docs/tracker/about-api',
  credentialsUrl: 'https://oauth.yandex.com/client/new',
  baseUrl: 'https://api.tracker.yandex.net/v2',
  fields: {
    token: 'secret',
    organizationId: 'text',
    organizationHeader: { type: 'text', label: 'type', options: ['X-Org-ID', 'X-Cloud-Org-ID'] },
  },
  auth: {
    type: 'header',
    headers: { Authorization: 'OAuth {token}', '{organizationHeader}': '{organizationId}' },
  },
  errors: { message: ['errorMessages.0', 'errors.$first'] },
  test: { request: 'GET /myself', account: 'login' },
  operations: {
    createIssue: {
      request: 'POST /issues/',
      params: { title: 'text', queue: { type: 'id', example: 'HOME' }, description: 'multiline?' },
      sentence: '{title} in {queue}',
      json: { queue: '{queue}', summary: '{title}', description: '{description}' },
      output: { id: ['key', 'HOME-42'] },
    },
    getIssue: {
      request: 'GET /issues/{issueId}',
      params: { issueId: ISSUE_KEY },
      sentence: '{issueId}',
      output: {
        title: ['summary', SAMPLE_TITLE],
        description: ['description', 'Under the sink'],
        status: ['status.display', 'Open'],
        assignee: ['assignee.display', 'Olena'],
      },
    },
    searchIssues: {
      request: 'POST /issues/_search',
      isReadOnly: true,
      params: { query: { type: 'text', default: 'Assignee: me() Resolution: empty()' } },
      sentence: 'for {query}',
      query: { perPage: 50, page: '{$page}' },
      json: { query: '{query}' },
      items: '',
      paging: { type: 'page', pageSize: 50 },
      output: {
        id: ['key', 'HOME-42'],
        title: ['summary', SAMPLE_TITLE],
        status: ['status.display', 'Open'],
      },
    },
    addComment: {
      request: 'POST /issues/{issueId}/comments',
      params: { comment: 'multiline', issueId: ISSUE_KEY },
      sentence: '{comment} to {issueId}',
      json: { text: '{comment}' },
    },
    moveIssue: {
      request: 'POST /issues/{issueId}/transitions/{transitionId}/_execute',
      params: {
        issueId: ISSUE_KEY,
        transitionId: { type: 'id', example: 'start_progress' },
        comment: 'multiline?',
        fields: { type: 'keyValue', isOptional: true, isAdvanced: true },
      },
      sentence: '{issueId}',
      json: { '...': '{fields}', comment: '{comment}' },
    },
    listTransitions: {
      request: 'GET /issues/{issueId}/transitions',
      params: { issueId: ISSUE_KEY },
      sentence: 'for {issueId}',
      items: '',
      output: { id: ['id', 'start_progress'], status: ['to.display', 'In progress'] },
    },
  },
};
