import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, OPTIONAL_ID, ISSUE_KEY, RANKED_PRIORITY } from './shared';

export const linear: Connector = {
  id: 'linear',
  name: 'Linear',
  icon: 'linear',
  docsUrl: 'https://linear.app/developers/graphql',
  credentialsUrl: 'https://linear.app/settings/account/security',
  baseUrl: 'https://api.linear.app',
  fields: { apiKey: 'secret' },
  auth: { type: 'header', headers: { Authorization: '{apiKey}' } },
  errors: {
    when: [{ path: 'errors' }],
    unauthorized: [{ path: 'errors.0.extensions.type', equals: 'authentication error' }],
    message: ['errors.0.extensions.userPresentableMessage'],
  },
  test: {
    request: 'POST /graphql',
    isReadOnly: true,
    graphql: { query: 'query { viewer { id name } }' },
    account: 'data.viewer.name',
  },
  operations: {
    createIssue: {
      request: 'POST /graphql',
      params: {
        title: 'text',
        teamId: 'id',
        description: 'multiline?',
        priority: RANKED_PRIORITY,
        dueDate: 'date?',
      },
      sentence: '{title}',
      graphql: {
        query:
          'mutation ($input: IssueCreateInput!) { issueCreate(input: $input) { issue { identifier url } } }',
        variables: {
          input: {
            teamId: '{teamId}',
            title: '{title}',
            description: '{description}',
            priority: '{priority}',
            dueDate: '{dueDate|date}',
          },
        },
      },
      output: {
        id: ['data.issueCreate.issue.identifier', 'HOME-42'],
        url: ['data.issueCreate.issue.url', 'https://linear.app/olena/issue/HOME-42'],
      },
    },
    updateIssue: {
      request: 'POST /graphql',
      params: {
        issueId: ISSUE_KEY,
        title: 'text?',
        description: 'multiline?',
        priority: RANKED_PRIORITY,
        statusId: OPTIONAL_ID,
      },
      sentence: '{issueId}',
      graphql: {
        query:
          'mutation ($id: String!, $input: IssueUpdateInput!) { issueUpdate(id: $id, input: $input) { success } }',
        variables: {
          id: '{issueId}',
          input: {
            title: '{title}',
            description: '{description}',
            priority: '{priority}',
            stateId: '{statusId}',
          },
        },
      },
    },
    listIssues: {
      request: 'POST /graphql',
      isReadOnly: true,
      params: {
        state: {
          type: 'choice',
          options: {
            open: { nin: ['completed', 'canceled'] },
            closed: { in: ['completed', 'canceled'] },
            all: null,
          },
        },
        teamId: 'id?',
      },
      graphql: {
        query:
          'query ($filter: IssueFilter, $after: String) { issues(filter: $filter, first: 50, after: $after) { nodes { identifier title url state { id name } } pageInfo { endCursor hasNextPage } } }',
        variables: {
          filter: { state: { type: '{state}' }, team: { id: { eq: '{teamId}' } } },
          after: '{$page}',
        },
      },
      items: 'data.issues.nodes',
      paging: {
        type: 'cursor',
        next: 'data.issues.pageInfo.endCursor',
        hasMore: 'data.issues.pageInfo.hasNextPage',
      },
      output: {
        id: ['identifier', 'HOME-42'],
        title: ['title', SAMPLE_TITLE],
        status: ['state.name', 'Todo'],
        statusId: ['state.id', '5b1f0c52-7d0e-4a7b-9a51-3c2e8f6d1a90'],
        url: ['url', 'https://linear.app/olena/issue/HOME-42'],
      },
    },
    addComment: {
      request: 'POST /graphql',
      params: { comment: 'multiline', issueId: ISSUE_KEY },
      sentence: '{comment} to {issueId}',
      graphql: {
        query:
          'mutation ($input: CommentCreateInput!) { commentCreate(input: $input) { comment { url } } }',
        variables: { input: { issueId: '{issueId}', body: '{comment}' } },
      },
      output: {
        url: [
          'data.commentCreate.comment.url',
          'https://linear.app/olena/issue/HOME-42#comment-7d0e',
        ],
      },
    },
    listTeams: {
      request: 'POST /graphql',
      isReadOnly: true,
      graphql: {
        query:
          'query ($after: String) { teams(first: 250, after: $after) { nodes { id name } pageInfo { endCursor hasNextPage } } }',
        variables: { after: '{$page}' },
      },
      items: 'data.teams.nodes',
      paging: {
        type: 'cursor',
        next: 'data.teams.pageInfo.endCursor',
        hasMore: 'data.teams.pageInfo.hasNextPage',
      },
      output: { id: ['id', '0c7a41de-52b9-4f06-8d13-6e9b2a7f5c48'], name: ['name', 'Home'] },
    },
  },
};
