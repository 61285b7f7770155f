import type { Connector } from '../../connector-schema';
import { SAMPLE_TITLE, SAMPLE_TIME } from './shared';

export const trello: Connector = {
  id: 'trello',
  name: 'Trello',
  icon: 'trello',
  keywords: 'kanban',
  docsUrl: 'https://developer.atlassian.com/cloud/trello/rest/',
  credentialsUrl: 'https://trello.com/power-ups/admin',
  baseUrl: 'https://api.trello.com/1',
  fields: { apiKey: 'secret', token: 'secret' },
  auth: { type: 'query', query: { key: '{apiKey}', token: '{token}' } },
  test: { request: 'GET /members/me', account: 'username' },
  operations: {
    createCard: {
      request: 'POST /cards',
      params: { title: 'text', listId: 'id', description: 'multiline?', dueDate: 'date?' },
      sentence: '{title}',
      json: { idList: '{listId}', name: '{title}', desc: '{description}', due: '{dueDate}' },
      output: {
        id: ['id', '65f1c2a4e8b7d90012ab34cd'],
        url: ['shortUrl', 'https://trello.com/c/H0TZyzbK'],
      },
    },
    updateCard: {
      request: 'PUT /cards/{cardId}',
      params: {
        cardId: 'id',
        title: 'text?',
        description: 'multiline?',
        listId: 'id?',
        dueDate: 'date?',
        isCompleted: 'boolean?',
      },
      sentence: '{cardId}',
      form: {
        name: '{title}',
        desc: '{description}',
        idList: '{listId}',
        due: '{dueDate}',
        dueComplete: '{isCompleted}',
      },
    },
    addComment: {
      request: 'POST /cards/{cardId}/actions/comments',
      params: { comment: 'multiline', cardId: 'id' },
      sentence: '{comment} to {cardId}',
      form: { text: '{comment}' },
      output: { id: ['id', '65f1c2a4e8b7d90012ab77e0'] },
    },
    listLists: {
      request: 'GET /boards/{boardId}/lists',
      params: { boardId: 'id' },
      sentence: 'on {boardId}',
      query: { filter: 'open' },
      items: '',
      output: { id: ['id', '65f1c2a4e8b7d90012ab1100'], name: ['name', 'To do'] },
    },
    listCards: {
      request: 'GET /lists/{listId}/cards',
      params: { listId: 'id' },
      sentence: 'in {listId}',
      items: '',
      output: {
        id: ['id', '65f1c2a4e8b7d90012ab34cd'],
        title: ['name', SAMPLE_TITLE],
        description: ['desc', 'Under the sink'],
        dueDate: ['due', SAMPLE_TIME],
        url: ['shortUrl', 'https://trello.com/c/H0TZyzbK'],
      },
    },
  },
};
