import type { Connector } from '../../connector-schema';

export const monday: Connector = {
  id: 'monday',
  name: 'monday.com',
  color: '#6161FF',
  docsUrl: 'https://developer.monday.com/api-reference/',
  credentialsUrl: 'https://developer.monday.com/api-reference/docs/authentication',
  baseUrl: 'https://api.monday.com',
  fields: { apiToken: 'secret' },
  auth: { type: 'header', headers: { Authorization: '{apiToken}' } },
  errors: { when: [{ path: 'errors' }, { path: 'error_message' }], message: ['error_message'] },
  test: {
    request: 'POST /v2',
    isReadOnly: true,
    graphql: { query: 'query { me { id name } }' },
    account: 'data.me.name',
  },
  operations: {
    createItem: {
      request: 'POST /v2',
      params: { title: 'text', boardId: 'id', fields: 'keyValue?' },
      sentence: '{title}',
      graphql: {
        query:
          'mutation ($boardId: ID!, $name: String!, $values: JSON) { create_item(board_id: $boardId, item_name: $name, column_values: $values) { id url } }',
        variables: { boardId: '{boardId}', name: '{title}', values: '{fields|json}' },
      },
      output: {
        id: ['data.create_item.id', '6204817735'],
        url: ['data.create_item.url', 'https://example.monday.com/boards/6204/pulses/6204817735'],
      },
    },
    updateItem: {
      request: 'POST /v2',
      params: {
        boardId: 'id',
        itemId: 'id',
        columnId: { type: 'id', example: 'status' },
        value: { type: 'text', example: 'Done' },
      },
      sentence: '{itemId} to {value}',
      graphql: {
        query:
          'mutation ($boardId: ID!, $itemId: ID!, $columnId: String!, $value: String) { change_simple_column_value(board_id: $boardId, item_id: $itemId, column_id: $columnId, value: $value) { id } }',
        variables: {
          boardId: '{boardId}',
          itemId: '{itemId}',
          columnId: '{columnId}',
          value: '{value}',
        },
      },
    },
    addComment: {
      request: 'POST /v2',
      params: { comment: 'multiline', itemId: 'id' },
      sentence: '{comment} to {itemId}',
      graphql: {
        query:
          'mutation ($itemId: ID!, $body: String!) { create_update(item_id: $itemId, body: $body) { id } }',
        variables: { itemId: '{itemId}', body: '{comment|html}' },
      },
      output: { id: ['data.create_update.id', '2901744'] },
    },
    listBoards: {
      request: 'POST /v2',
      isReadOnly: true,
      graphql: {
        query:
          'query ($page: Int) { boards(limit: 50, page: $page) { id name columns { id title } } }',
        variables: { page: '{$page}' },
      },
      items: 'data.boards',
      paging: { type: 'page', pageSize: 50 },
      output: {
        id: ['id', '6204'],
        name: ['name', 'Home'],
        columns: ['columns', [{ id: 'status', title: 'Status' }]],
      },
    },
  },
};
