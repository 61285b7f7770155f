import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_DATE, ISSUE_KEY } from './shared';

export const jira: Connector = {
  id: 'jira',
  name: 'Jira Cloud',
  icon: 'jira',
  keywords: 'Atlassian JQL',
  docsUrl: 'https://developer.atlassian.com/cloud/jira/platform/rest/v2/',
  credentialsUrl: 'https://id.atlassian.com/manage-profile/security/api-tokens',
  // Version 2 takes descriptions as text, whereas version 3 needs Atlassian Document Format.
  baseUrl: '{serverUrl}/rest/api/2',
  fields: {
    serverUrl: { type: 'url', example: 'https://example.atlassian.net' },
    email: 'text',
    apiToken: 'secret',
  },
  auth: { type: 'basic', username: '{email}', password: '{apiToken}' },
  errors: { message: ['errorMessages.0', 'errors.$first'] },
  test: { request: 'GET /myself', account: 'displayName' },
  operations: {
    createIssue: {
      request: 'POST /issue',
      params: {
        title: 'text',
        projectKey: { type: 'id', example: 'HOME' },
        type: { type: 'text', default: 'Task' },
        description: 'multiline?',
        labels: 'list?',
        dueDate: 'date?',
      },
      sentence: '{title} in {projectKey}',
      json: {
        fields: {
          project: { key: '{projectKey}' },
          issuetype: { name: '{type}' },
          summary: '{title}',
          description: '{description}',
          labels: { $each: 'labels', as: '{$item|text}' },
          duedate: '{dueDate|date}',
        },
      },
      output: { id: ['key', 'HOME-42'] },
    },
    getIssue: {
      request: 'GET /issue/{issueId}',
      params: { issueId: ISSUE_KEY },
      sentence: '{issueId}',
      query: { fields: 'summary,description,status,assignee,duedate' },
      output: {
        title: ['fields.summary', SAMPLE_TITLE],
        description: ['fields.description', 'Under the sink'],
        status: ['fields.status.name', 'To Do'],
        assignee: ['fields.assignee.displayName', 'Olena'],
        dueDate: ['fields.duedate', SAMPLE_DATE],
      },
    },
    searchIssues: {
      request: 'POST /search/jql',
      isReadOnly: true,
      params: {
        query: { type: 'text', default: 'assignee = currentUser() AND statusCategory != Done' },
      },
      sentence: 'for {query}',
      json: {
        jql: '{query}',
        fields: ['summary', 'status', 'duedate'],
        maxResults: 100,
        nextPageToken: '{$page}',
      },
      items: 'issues',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: {
        id: ['key', 'HOME-42'],
        title: ['fields.summary', SAMPLE_TITLE],
        status: ['fields.status.name', 'To Do'],
        dueDate: ['fields.duedate', SAMPLE_DATE],
      },
    },
    updateIssue: {
      request: 'PUT /issue/{issueId}',
      params: { issueId: ISSUE_KEY, title: 'text?', description: 'multiline?', dueDate: 'date?' },
      sentence: '{issueId}',
      json: {
        fields: { summary: '{title}', description: '{description}', duedate: '{dueDate|date}' },
      },
    },
    moveIssue: {
      request: 'POST /issue/{issueId}/transitions',
      params: { issueId: ISSUE_KEY, transitionId: { type: 'id', example: '31' } },
      sentence: '{issueId}',
      json: { transition: { id: '{transitionId}' } },
    },
    listTransitions: {
      request: 'GET /issue/{issueId}/transitions',
      params: { issueId: ISSUE_KEY },
      sentence: 'for {issueId}',
      items: 'transitions',
      output: { id: ['id', '31'], name: ['name', 'Finish'], status: ['to.name', 'Done'] },
    },
    addComment: {
      request: 'POST /issue/{issueId}/comment',
      params: { comment: 'multiline', issueId: ISSUE_KEY },
      sentence: '{comment} to {issueId}',
      json: { body: '{comment}' },
      output: { id: ['id', '10903'] },
    },
  },
};
