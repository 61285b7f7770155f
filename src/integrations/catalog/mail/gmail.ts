import type { Connector } from '../../connector-schema';
import { GOOGLE_CREDENTIALS_URL, defineGoogleAuth } from '../oauth-providers';
import { EMAIL_PARAMS, SEND_EMAIL } from './shared';

export const gmail: Connector = {
  id: 'gmail',
  name: 'Gmail',
  icon: 'gmail',
  docsUrl: 'https://developers.google.com/workspace/gmail/api/reference/rest',
  credentialsUrl: GOOGLE_CREDENTIALS_URL,
  baseUrl: 'https://gmail.googleapis.com/gmail/v1/users/me',
  auth: defineGoogleAuth('gmail.modify'),
  test: { request: 'GET /profile', account: 'emailAddress' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /messages/send',
      params: { ...EMAIL_PARAMS, attachment: 'file?' },
      mime: { to: '{to}', subject: '{subject}', text: '{text}', attachment: '{attachment}' },
      json: { raw: '{$mime|base64url}' },
      output: { messageId: ['id', '18d0c1f2a3b4c5d6'] },
    },
    searchEmails: {
      request: 'GET /messages',
      params: { query: { type: 'text', example: 'is:unread' } },
      sentence: '{query}',
      query: { q: '{query}', pageToken: '{$page}' },
      items: 'messages',
      paging: { type: 'cursor', next: 'nextPageToken' },
      output: { id: ['id', '18d0c1f2a3b4c5d6'] },
    },
    getEmail: {
      request: 'GET /messages/{messageId}',
      params: { messageId: 'id' },
      query: { format: 'metadata' },
      output: {
        subject: ['payload.headers.name=Subject.value', 'Invoice'],
        from: ['payload.headers.name=From.value', 'ada@example.com'],
        preview: ['snippet', 'Please find attached'],
      },
    },
    updateLabels: {
      request: 'POST /messages/{messageId}/modify',
      params: {
        messageId: 'id',
        addedLabels: { type: 'list', isOptional: true, example: ['STARRED'] },
        removedLabels: { type: 'list', isOptional: true, example: ['UNREAD'] },
      },
      json: { addLabelIds: '{addedLabels}', removeLabelIds: '{removedLabels}' },
    },
    createDraft: {
      ...SEND_EMAIL,
      request: 'POST /drafts',
      mime: { to: '{to}', subject: '{subject}', text: '{text}' },
      json: { message: { raw: '{$mime|base64url}' } },
      output: { id: ['id', 'r-123'] },
    },
  },
};
