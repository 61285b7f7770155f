import { callOperation } from '../../../../test/support/connector-harness';

// The expected requests and the responses follow each service's documentation.

describe('Trello', () => {
  test('creates a card', async () => {
    const { request, output } = await callOperation('trello.createCard', {
      credentials: { apiKey: 'key-1', token: 'token-1' },
      params: { listId: 'list-1', title: 'Milk', description: 'Two litres' },
      responses: [{ body: { id: 'card-1', shortUrl: 'https://trello.com/c/Ab12' } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.trello.com/1/cards',
      query: { key: 'key-1', token: 'token-1' },
      body: { idList: 'list-1', name: 'Milk', desc: 'Two litres' },
    });
    expect(output).toEqual({ id: 'card-1', url: 'https://trello.com/c/Ab12' });
  });

  test('lists the cards of a list', async () => {
    const card = {
      id: 'card-1',
      name: 'Milk',
      desc: 'Two litres',
      due: '2027-03-01T09:00:00.000Z',
    };
    const { request, output } = await callOperation('trello.listCards', {
      params: { listId: 'list-1' },
      responses: [{ body: [card] }],
    });
    expect(request).toMatchObject({
      method: 'GET',
      url: 'https://api.trello.com/1/lists/list-1/cards',
    });
    expect(output).toMatchObject([
      { id: 'card-1', title: 'Milk', description: 'Two litres', dueDate: card.due },
    ]);
  });
});

describe('Todoist', () => {
  test('creates an urgent task with priority 4', async () => {
    const { request, output } = await callOperation('todoist.createTask', {
      credentials: { token: 'token-1' },
      params: { title: 'Buy filters', priority: 'urgent', dueDate: '2027-03-01T12:00:00Z' },
      responses: [{ body: { id: 'task-1', content: 'Buy filters' } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.todoist.com/api/v1/tasks',
      headers: { authorization: 'Bearer token-1' },
      body: { content: 'Buy filters', priority: 4, due_datetime: '2027-03-01T12:00:00Z' },
    });
    expect(output).toEqual({ id: 'task-1' });
  });

  test('continues a filter query with next_cursor', async () => {
    const task = { id: 'task-1', content: 'Buy filters', due: { date: '2027-03-01' } };
    const { requests, output } = await callOperation('todoist.searchTasks', {
      params: { filter: 'today' },
      responses: [
        { body: { results: [task], next_cursor: 'page-2' } },
        { body: { results: [{ id: 'task-2', content: 'Call', due: null }], next_cursor: null } },
      ],
    });
    expect(requests[1]).toMatchObject({
      url: 'https://api.todoist.com/api/v1/tasks/filter',
      query: { query: 'today', cursor: 'page-2' },
    });
    expect(output).toEqual([
      { id: 'task-1', title: 'Buy filters', dueDate: '2027-03-01' },
      { id: 'task-2', title: 'Call', dueDate: null },
    ]);
  });

  test('closes a task', async () => {
    const { request } = await callOperation('todoist.completeTask', {
      params: { taskId: 'task-1' },
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.todoist.com/api/v1/tasks/task-1/close',
    });
  });
});

describe('TickTick', () => {
  test('creates a task in a project', async () => {
    const { request, output } = await callOperation('tickTick.createTask', {
      params: { title: 'Buy filters', projectId: 'project-1', dueDate: '2027-03-01T09:00:00Z' },
      responses: [{ body: { id: 'task-1', projectId: 'project-1' } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://api.ticktick.com/open/v1/task',
      body: { title: 'Buy filters', projectId: 'project-1', dueDate: '2027-03-01T10:00:00+0100' },
    });
    expect(output).toEqual({ id: 'task-1', projectId: 'project-1' });
  });

  test('requires the project of a new task', async () => {
    const call = callOperation('tickTick.createTask', { params: { projectId: '' } });
    await expect(call).rejects.toThrow('Project ID');
  });
});

describe('Asana', () => {
  test('creates a task inside a data envelope', async () => {
    const { request, output } = await callOperation('asana.createTask', {
      credentials: { token: 'token-1' },
      params: { title: 'Buy filters', projectId: '12345' },
      responses: [{ status: 201, body: { data: { gid: '678' } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://app.asana.com/api/1.0/tasks',
      headers: { authorization: 'Bearer token-1' },
      body: { data: { name: 'Buy filters', projects: ['12345'] } },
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

test('ClickUp keeps the time of a due date', async () => {
  const { request } = await callOperation('clickUp.createTask', {
    params: { dueDate: '2027-03-01T09:30:00Z' },
  });
  expect(request.body).toMatchObject({
    due_date: Date.parse('2027-03-01T09:30:00Z'),
    due_date_time: true,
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
