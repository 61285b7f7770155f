import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_DATE, OPTIONAL_ID, ISSUE_NUMBER } from './shared';

export const redmine: Connector = {
  id: 'redmine',
  name: 'Redmine',
  icon: 'redmine',
  docsUrl: 'https://www.redmine.org/projects/redmine/wiki/Rest_api',
  baseUrl: '{serverUrl}',
  fields: { serverUrl: 'url', apiKey: 'secret' },
  auth: { type: 'header', headers: { 'X-Redmine-API-Key': '{apiKey}' } },
  test: { request: 'GET /users/current.json', account: 'user.login' },
  operations: {
    createIssue: {
      request: 'POST /projects/{projectId}/issues.json',
      params: { title: 'text', projectId: 'id', description: 'multiline?', dueDate: 'date?' },
      sentence: '{title} in {projectId}',
      json: {
        issue: { subject: '{title}', description: '{description}', due_date: '{dueDate|date}' },
      },
      output: { number: ['issue.id', 42] },
    },
    listIssues: {
      request: 'GET /issues.json',
      params: {
        projectId: 'id?',
        state: { type: 'choice', options: { open: 'open', closed: 'closed', all: '*' } },
      },
      query: { project_id: '{projectId}', status_id: '{state}', limit: 100, offset: '{$page}' },
      items: 'issues',
      paging: { type: 'offset', pageSize: 100 },
      output: {
        number: ['id', 42],
        title: ['subject', SAMPLE_TITLE],
        status: ['status.name', 'New'],
        statusId: ['status.id', '1'],
        dueDate: ['due_date', SAMPLE_DATE],
      },
    },
    updateIssue: {
      request: 'PUT /issues/{issueNumber}.json',
      params: { issueNumber: ISSUE_NUMBER, comment: 'multiline?', title: 'text?', statusId: 'id?' },
      sentence: '{issueNumber}',
      json: { issue: { notes: '{comment}', subject: '{title}', status_id: '{statusId}' } },
    },
    createTimeEntry: {
      request: 'POST /time_entries.json',
      params: {
        issueNumber: ISSUE_NUMBER,
        hours: { type: 'number', min: 0, example: 1.5 },
        comment: 'text?',
        date: 'date?',
        activityId: OPTIONAL_ID,
      },
      sentence: 'for {issueNumber}',
      json: {
        time_entry: {
          issue_id: '{issueNumber}',
          hours: '{hours}',
          comments: '{comment}',
          spent_on: '{date|date}',
          activity_id: '{activityId}',
        },
      },
      output: { id: ['time_entry.id', '310'] },
    },
    listProjects: {
      request: 'GET /projects.json',
      query: { limit: 100, offset: '{$page}' },
      items: 'projects',
      paging: { type: 'offset', pageSize: 100 },
      output: { id: ['id', '3'], name: ['name', 'Home'] },
    },
  },
};
