import { callOperation } from '../../../../test/support/connector-harness';

// The expected requests follow each service's documentation.

describe('GitHub', () => {
  test('creates an issue', async () => {
    const { request, output } = await callOperation('github.createIssue', {
      credentials: { token: 'ghp_1' },
      params: {
        owner: 'octocat',
        repository: 'Hello-World',
        title: 'Found a bug',
        description: 'Details',
        labels: ['bug'],
      },
      responses: [
        {
          status: 201,
          body: {
            id: 1,
            number: 1347,
            html_url: 'https://github.com/octocat/Hello-World/issues/1347',
          },
        },
      ],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.github.com/repos/octocat/Hello-World/issues',
      headers: { authorization: 'Bearer ghp_1', accept: 'application/vnd.github+json' },
      body: { title: 'Found a bug', body: 'Details', labels: ['bug'] },
    });
    expect(output).toEqual({
      number: 1347,
      url: 'https://github.com/octocat/Hello-World/issues/1347',
    });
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
        values: [{ key: 'name', value: 'Mona' }],
      },
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.github.com/repos/o/r/actions/workflows/main.yaml/dispatches',
      body: { ref: 'topic', inputs: { name: 'Mona' } },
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
      params: { projectKey: 'ED', type: 'Bug', title: 'Order entry fails' },
      responses: [{ status: 201, body: { id: '10000', key: 'ED-24' } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://acme.atlassian.net/rest/api/2/issue',
      headers: { authorization: `Basic ${btoa('mia@example.com:token-1')}` },
      body: {
        fields: {
          project: { key: 'ED' },
          issuetype: { name: 'Bug' },
          summary: 'Order entry fails',
        },
      },
    });
    expect(output).toEqual({ id: 'ED-24' });
  });

  test('continues a search with nextPageToken', async () => {
    const { requests, output } = await callOperation('jira.searchIssues', {
      credentials,
      params: { query: 'project = ED' },
      responses: [
        { body: { issues: [{ key: 'ED-1' }], nextPageToken: 'page-2' } },
        { body: { issues: [{ key: 'ED-2' }], isLast: true } },
      ],
    });
    expect(requests[1]).toMatchObject({
      url: 'https://acme.atlassian.net/rest/api/2/search/jql',
      body: { jql: 'project = ED', nextPageToken: 'page-2' },
    });
    expect(output.map(({ id }) => id)).toEqual(['ED-1', 'ED-2']);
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

test('Trello creates a card', async () => {
  const { request } = await callOperation('trello.createCard', {
    credentials: { apiKey: 'key-1', token: 'token-1' },
    params: { listId: '5abbe4b7ddc1b351ef961414', title: 'Milk', description: 'Two litres' },
  });
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://api.trello.com/1/cards',
    query: { key: 'key-1', token: 'token-1' },
    body: { idList: '5abbe4b7ddc1b351ef961414', name: 'Milk', desc: 'Two litres' },
  });
});

describe('Todoist', () => {
  test('creates an urgent task with priority 4', async () => {
    const { request } = await callOperation('todoist.createTask', {
      credentials: { token: 'token-1' },
      params: { title: 'Buy milk', priority: 'urgent', dueDate: '2027-03-01T12:00:00Z' },
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.todoist.com/api/v1/tasks',
      headers: { authorization: 'Bearer token-1' },
      body: { content: 'Buy milk', priority: 4, due_datetime: '2027-03-01T12:00:00Z' },
    });
  });

  test('closes a task', async () => {
    const { request } = await callOperation('todoist.completeTask', { params: { taskId: '6X7r' } });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.todoist.com/api/v1/tasks/6X7r/close',
    });
  });
});

describe('Asana', () => {
  test('creates a task inside a data envelope', async () => {
    const { request, output } = await callOperation('asana.createTask', {
      credentials: { token: 'token-1' },
      params: { title: 'Buy catnip', projectId: '12345' },
      responses: [{ status: 201, body: { data: { gid: '678' } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://app.asana.com/api/1.0/tasks',
      headers: { authorization: 'Bearer token-1' },
      body: { data: { name: 'Buy catnip', projects: ['12345'] } },
    });
    expect(output.id).toBe('678');
  });

  test('reopens a task', async () => {
    const { request } = await callOperation('asana.updateTask', {
      params: { taskId: '678', isCompleted: 'false' },
    });
    expect(request).toMatchObject({
      method: 'PUT',
      url: 'https://app.asana.com/api/1.0/tasks/678',
      body: { data: { completed: false } },
    });
  });
});

describe('Linear', () => {
  test('creates an urgent issue with priority 1', async () => {
    const { request, output } = await callOperation('linear.createIssue', {
      credentials: { apiKey: 'lin_api_1' },
      params: { teamId: '9cfb482a', title: 'New exception', priority: 'urgent' },
      responses: [{ body: { data: { issueCreate: { issue: { identifier: 'BLA-123' } } } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.linear.app/graphql',
      headers: { authorization: 'lin_api_1' },
      body: {
        query: expect.stringContaining('issueCreate(input: $input)'),
        variables: { input: { teamId: '9cfb482a', title: 'New exception', priority: 1 } },
      },
    });
    expect(output.id).toBe('BLA-123');
  });

  test('fails on an error inside a 200 response', async () => {
    const call = callOperation('linear.addComment', {
      params: { issueId: 'BLA-1', comment: 'Done' },
      responses: [{ body: { errors: [{ message: 'Entity not found' }] } }],
    });
    await expect(call).rejects.toThrow('Entity not found');
  });
});

describe('YNAB', () => {
  test.each([
    ['expense', -12_340],
    ['income', 12_340],
  ])('records an %s as %d milliunits', async (type, expectedAmount) => {
    const { request } = await callOperation('ynab.createTransaction', {
      params: { amount: 12.34, type, accountId: 'a1' },
    });
    expect(request.body.transaction.amount).toBe(expectedAmount);
  });

  test('lists the categories of the current month', async () => {
    const categories = [{ name: 'Rent' }, { name: 'Water' }, { name: 'Games' }];
    const { output } = await callOperation('ynab.listCategories', {
      responses: [{ body: { data: { month: { categories } } } }],
    });
    expect(output.map(({ name }) => name)).toEqual(['Rent', 'Water', 'Games']);
  });
});

test('ClickUp keeps the time of a due date', async () => {
  const { request } = await callOperation('clickUp.createTask', {
    params: { dueDate: '2027-03-01T09:30:00Z' },
  });
  expect(request.body).toMatchObject({
    due_date: Date.parse('2027-03-01T09:30:00Z'),
    due_date_time: true,
  });
});
