import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, ISSUE_NUMBER, STATE_FILTER, UPDATE_REPOSITORY_ISSUE } from './shared';

export const github: Connector = {
  id: 'github',
  name: 'GitHub',
  icon: 'github',
  docsUrl: 'https://docs.github.com/rest',
  credentialsUrl: 'https://github.com/settings/personal-access-tokens',
  baseUrl: 'https://api.github.com',
  fields: { token: { type: 'secret', label: 'accessToken' } },
  auth: { type: 'bearer' },
  headers: { Accept: 'application/vnd.github+json', 'X-GitHub-Api-Version': '2022-11-28' },
  test: { request: 'GET /user', account: 'login' },
  operations: {
    createIssue: {
      request: 'POST /repos/{owner}/{repository}/issues',
      params: {
        title: 'text',
        owner: 'id',
        repository: 'id',
        description: 'multiline?',
        labels: 'list?',
      },
      sentence: '{title} in {repository}',
      json: {
        title: '{title}',
        body: '{description}',
        labels: { $each: 'labels', as: '{$item|text}' },
      },
      output: {
        number: ['number', 42],
        url: ['html_url', 'https://github.com/olena/home/issues/42'],
      },
    },
    listIssues: {
      request: 'GET /repos/{owner}/{repository}/issues',
      params: { owner: 'id', repository: 'id', state: STATE_FILTER, labels: 'list?' },
      sentence: 'in {repository}',
      query: { state: '{state}', labels: '{labels|join}', per_page: 100 },
      items: '',
      paging: { type: 'linkHeader' },
      output: {
        number: ['number', 42],
        title: ['title', SAMPLE_TITLE],
        state: ['state', 'open'],
        url: ['html_url', 'https://github.com/olena/home/issues/42'],
        pullRequestUrl: ['pull_request.html_url', 'https://github.com/olena/home/pull/42'],
      },
    },
    updateIssue: UPDATE_REPOSITORY_ISSUE,
    addComment: {
      request: 'POST /repos/{owner}/{repository}/issues/{issueNumber}/comments',
      params: { comment: 'multiline', owner: 'id', repository: 'id', issueNumber: ISSUE_NUMBER },
      sentence: '{comment} to {issueNumber}',
      json: { body: '{comment}' },
      output: {
        id: ['id', '1903'],
        url: ['html_url', 'https://github.com/olena/home/issues/42#issuecomment-1903'],
      },
    },
    runWorkflow: {
      request: 'POST /repos/{owner}/{repository}/actions/workflows/{workflow}/dispatches',
      params: {
        workflow: { type: 'id', example: 'deploy.yml' },
        owner: 'id',
        repository: 'id',
        branch: { type: 'id', default: 'main' },
        values: 'keyValue?',
      },
      sentence: '{workflow} in {repository}',
      json: { ref: '{branch}', inputs: '{values}' },
    },
  },
};
