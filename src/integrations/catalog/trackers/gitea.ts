import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, ISSUE_NUMBER, STATE_FILTER, UPDATE_REPOSITORY_ISSUE } from './shared';

export const gitea: Connector = {
  id: 'gitea',
  name: 'Gitea',
  icon: 'gitea',
  keywords: 'Forgejo Codeberg',
  docsUrl: 'https://docs.gitea.com/api/',
  baseUrl: '{serverUrl}/api/v1',
  fields: {
    serverUrl: { type: 'url', example: 'https://codeberg.org' },
    token: { type: 'secret', label: 'accessToken' },
  },
  auth: { type: 'header', headers: { Authorization: 'token {token}' } },
  test: { request: 'GET /user', account: 'login' },
  operations: {
    createIssue: {
      request: 'POST /repos/{owner}/{repository}/issues',
      params: {
        title: 'text',
        owner: 'id',
        repository: 'id',
        description: 'multiline?',
        dueDate: 'date?',
      },
      sentence: '{title} in {repository}',
      json: { title: '{title}', body: '{description}', due_date: '{dueDate}' },
      output: {
        number: ['number', 42],
        url: ['html_url', 'https://codeberg.org/olena/home/issues/42'],
      },
    },
    listIssues: {
      request: 'GET /repos/{owner}/{repository}/issues',
      params: { owner: 'id', repository: 'id', state: STATE_FILTER, labels: 'list?' },
      sentence: 'in {repository}',
      query: { type: 'issues', state: '{state}', labels: '{labels|join}', limit: 50 },
      items: '',
      paging: { type: 'linkHeader' },
      output: {
        number: ['number', 42],
        title: ['title', SAMPLE_TITLE],
        state: ['state', 'open'],
        url: ['html_url', 'https://codeberg.org/olena/home/issues/42'],
      },
    },
    updateIssue: UPDATE_REPOSITORY_ISSUE,
    addComment: {
      request: 'POST /repos/{owner}/{repository}/issues/{issueNumber}/comments',
      params: { comment: 'multiline', owner: 'id', repository: 'id', issueNumber: ISSUE_NUMBER },
      sentence: '{comment} to {issueNumber}',
      json: { body: '{comment}' },
      output: { id: ['id', '1903'] },
    },
    listRepositories: {
      request: 'GET /user/repos',
      query: { limit: 50 },
      items: '',
      paging: { type: 'linkHeader' },
      output: {
        owner: ['owner.login', 'olena'],
        name: ['name', 'home'],
        url: ['html_url', 'https://codeberg.org/olena/home'],
      },
    },
  },
};
