import { callOperation } from '../../../../test/support/connector-harness';

// The expected requests and the responses follow each service's documentation.

describe('GitHub', () => {
  test('creates an issue', async () => {
    const { request, output } = await callOperation('github.createIssue', {
      credentials: { token: 'ghp_1' },
      params: {
        owner: 'olena',
        repository: 'home',
        title: 'The tap leaks',
        description: 'Details',
        labels: ['bug'],
      },
      responses: [
        {
          status: 201,
          body: {
            id: 1,
            number: 58,
            html_url: 'https://github.com/olena/home/issues/58',
          },
        },
      ],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.github.com/repos/olena/home/issues',
      headers: { authorization: 'Bearer ghp_1', accept: 'application/vnd.github+json' },
      body: { title: 'The tap leaks', body: 'Details', labels: ['bug'] },
    });
    expect(output).toEqual({
      number: 58,
      url: 'https://github.com/olena/home/issues/58',
    });
  });

  test('lists issues across the pages of the Link header', async () => {
    const nextPageUrl = 'https://api.github.com/repositories/5/issues?page=2';
    const issue = {
      number: 2,
      title: 'Leak',
      state: 'open',
      html_url: 'https://github.com/o/r/issues/2',
    };
    const pullRequest = { number: 1, pull_request: { html_url: 'https://github.com/o/r/pull/1' } };
    const { output } = await callOperation('github.listIssues', {
      params: { owner: 'o', repository: 'r' },
      responses: [
        { headers: { link: `<${nextPageUrl}>; rel="next"` }, body: [issue] },
        { body: [pullRequest] },
      ],
    });
    expect(output).toMatchObject([
      { number: 2, title: 'Leak', state: 'open', url: issue.html_url, pullRequestUrl: null },
      { number: 1, pullRequestUrl: 'https://github.com/o/r/pull/1' },
    ]);
  });

  test('closes an issue without changing its text', async () => {
    const { request } = await callOperation('github.updateIssue', {
      params: { owner: 'o', repository: 'r', issueNumber: 7, state: 'closed' },
    });
    expect(request).toMatchObject({
      method: 'PATCH',
      url: 'https://api.github.com/repos/o/r/issues/7',
    });
    expect(request.body).toEqual({ state: 'closed' });
  });

  test('dispatches a workflow with inputs', async () => {
    const { request } = await callOperation('github.runWorkflow', {
      params: {
        owner: 'o',
        repository: 'r',
        workflow: 'main.yaml',
        branch: 'topic',
        values: [{ key: 'name', value: 'Kitchen' }],
      },
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.github.com/repos/o/r/actions/workflows/main.yaml/dispatches',
      body: { ref: 'topic', inputs: { name: 'Kitchen' } },
    });
  });
});

describe('GitLab', () => {
  const credentials = { serverUrl: 'https://gitlab.com', token: 'glpat-1' };

  test('creates an issue in a project named by its encoded path', async () => {
    const { request, output } = await callOperation('gitlab.createIssue', {
      credentials,
      params: { projectId: 'group/app', title: 'Bug', labels: ['bug', 'ui'] },
      responses: [
        { body: { id: 84, iid: 14, web_url: 'https://gitlab.com/group/app/-/issues/14' } },
      ],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://gitlab.com/api/v4/projects/group%2Fapp/issues',
      headers: { authorization: 'Bearer glpat-1' },
      body: { title: 'Bug', labels: 'bug,ui' },
    });
    expect(output.number).toBe(14);
  });

  test('closes an issue with a state event', async () => {
    const { request } = await callOperation('gitlab.updateIssue', {
      credentials,
      params: { projectId: '4', issueNumber: 85, state: 'closed' },
    });
    expect(request).toMatchObject({
      method: 'PUT',
      url: 'https://gitlab.com/api/v4/projects/4/issues/85',
      body: { state_event: 'close' },
    });
  });
});

describe('Jira', () => {
  const credentials = {
    serverUrl: 'https://acme.atlassian.net',
    email: 'mia@example.com',
    apiToken: 'token-1',
  };

  test('creates an issue', async () => {
    const { request, output } = await callOperation('jira.createIssue', {
      credentials,
      params: { projectKey: 'HOME', type: 'Bug', title: 'The tap leaks' },
      responses: [{ status: 201, body: { id: '10000', key: 'HOME-24' } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://acme.atlassian.net/rest/api/2/issue',
      headers: { authorization: `Basic ${btoa('mia@example.com:token-1')}` },
      body: {
        fields: {
          project: { key: 'HOME' },
          issuetype: { name: 'Bug' },
          summary: 'The tap leaks',
        },
      },
    });
    expect(output).toEqual({ id: 'HOME-24' });
  });

  test('reads the fields of an issue', async () => {
    const fields = {
      summary: 'Leak',
      description: 'Under the sink',
      status: { id: '3', name: 'In Progress' },
      assignee: { accountId: 'a1', displayName: 'Olena' },
      duedate: '2027-03-01',
    };
    const { request, output } = await callOperation('jira.getIssue', {
      credentials,
      params: { issueId: 'HOME-24' },
      responses: [{ body: { key: 'HOME-24', fields } }],
    });
    expect(request).toMatchObject({
      method: 'GET',
      url: 'https://acme.atlassian.net/rest/api/2/issue/HOME-24',
    });
    expect(output).toEqual({
      title: 'Leak',
      description: 'Under the sink',
      status: 'In Progress',
      assignee: 'Olena',
      dueDate: '2027-03-01',
    });
  });

  test('continues a search with nextPageToken', async () => {
    const { requests, output } = await callOperation('jira.searchIssues', {
      credentials,
      params: { query: 'project = HOME' },
      responses: [
        { body: { issues: [{ key: 'HOME-1' }], nextPageToken: 'page-2' } },
        { body: { issues: [{ key: 'HOME-2' }], isLast: true } },
      ],
    });
    expect(requests[1]).toMatchObject({
      url: 'https://acme.atlassian.net/rest/api/2/search/jql',
      body: { jql: 'project = HOME', nextPageToken: 'page-2' },
    });
    expect(output.map(({ id }) => id)).toEqual(['HOME-1', 'HOME-2']);
  });

  test('reports the error of a field', async () => {
    const call = callOperation('jira.createIssue', {
      credentials,
      params: { projectKey: 'NO', title: 'A' },
      responses: [
        {
          status: 400,
          body: { errorMessages: [], errors: { project: 'valid project is required' } },
        },
      ],
    });
    await expect(call).rejects.toThrow('valid project is required');
  });
});

describe('Linear', () => {
  test('creates an urgent issue with priority 1', async () => {
    const { request, output } = await callOperation('linear.createIssue', {
      credentials: { apiKey: 'lin_api_1' },
      params: { teamId: 'team-1', title: 'The tap leaks', priority: 'urgent' },
      responses: [{ body: { data: { issueCreate: { issue: { identifier: 'HOME-123' } } } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.linear.app/graphql',
      headers: { authorization: 'lin_api_1' },
      body: {
        query: expect.stringContaining('issueCreate(input: $input)'),
        variables: { input: { teamId: 'team-1', title: 'The tap leaks', priority: 1 } },
      },
    });
    expect(output.id).toBe('HOME-123');
  });

  test('reports an authentication error as refused credentials', async () => {
    const errors = [{ message: 'Not authenticated', extensions: { type: 'authentication error' } }];
    const call = callOperation('linear.listTeams', {
      responses: [{ status: 400, body: { errors } }],
    });
    await expect(call).rejects.toThrow('Linear did not accept the credentials');
  });

  test('fails on an error inside a 200 response', async () => {
    const call = callOperation('linear.addComment', {
      params: { issueId: 'HOME-1', comment: 'Done' },
      responses: [{ body: { errors: [{ message: 'Entity not found' }] } }],
    });
    await expect(call).rejects.toThrow('Entity not found');
  });
});
