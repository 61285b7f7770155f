import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_TIME, ISSUE_NUMBER } from './shared';

export const gitlab: Connector = {
  id: 'gitlab',
  name: 'GitLab',
  icon: 'gitlab',
  docsUrl: 'https://docs.gitlab.com/api/rest/',
  credentialsUrl: 'https://gitlab.com/-/user_settings/personal_access_tokens',
  baseUrl: '{serverUrl}/api/v4',
  fields: {
    serverUrl: { type: 'url', default: 'https://gitlab.com' },
    token: { type: 'secret', label: 'accessToken' },
  },
  auth: { type: 'bearer' },
  test: { request: 'GET /user', account: 'username' },
  operations: {
    createIssue: {
      request: 'POST /projects/{projectId}/issues',
      params: {
        title: 'text',
        projectId: { type: 'id', example: 'olena/home' },
        description: 'multiline?',
        labels: 'list?',
        dueDate: 'date?',
      },
      sentence: '{title} in {projectId}',
      json: {
        title: '{title}',
        description: '{description}',
        labels: '{labels|join}',
        due_date: '{dueDate|date}',
      },
      output: {
        number: ['iid', 42],
        url: ['web_url', 'https://gitlab.com/olena/home/-/issues/42'],
      },
    },
    listIssues: {
      request: 'GET /projects/{projectId}/issues',
      params: {
        projectId: { type: 'id', example: 'olena/home' },
        state: { type: 'choice', options: { open: 'opened', closed: 'closed', all: null } },
        labels: 'list?',
      },
      sentence: 'in {projectId}',
      query: { state: '{state}', labels: '{labels|join}', per_page: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: {
        number: ['iid', 42],
        title: ['title', SAMPLE_TITLE],
        state: ['state', 'opened'],
        url: ['web_url', 'https://gitlab.com/olena/home/-/issues/42'],
      },
    },
    updateIssue: {
      request: 'PUT /projects/{projectId}/issues/{issueNumber}',
      params: {
        projectId: { type: 'id', example: 'olena/home' },
        issueNumber: ISSUE_NUMBER,
        state: { type: 'choice', isOptional: true, options: { open: 'reopen', closed: 'close' } },
        title: 'text?',
        description: 'multiline?',
      },
      sentence: '{issueNumber} in {projectId}',
      json: { state_event: '{state}', title: '{title}', description: '{description}' },
    },
    addComment: {
      request: 'POST /projects/{projectId}/issues/{issueNumber}/notes',
      params: {
        comment: 'multiline',
        projectId: { type: 'id', example: 'olena/home' },
        issueNumber: ISSUE_NUMBER,
      },
      sentence: '{comment} to {issueNumber}',
      json: { body: '{comment}' },
      output: { id: ['id', '1903'] },
    },
    listReleases: {
      request: 'GET /projects/{projectId}/releases',
      params: { projectId: { type: 'id', example: 'olena/home' } },
      sentence: 'in {projectId}',
      query: { per_page: 100, page: '{$page}' },
      items: '',
      paging: { type: 'page', pageSize: 100 },
      output: {
        name: ['name', 'Spring update'],
        tag: ['tag_name', 'v1.4.0'],
        releasedAt: ['released_at', SAMPLE_TIME],
      },
    },
  },
};
