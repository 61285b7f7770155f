import type { Connector } from '../../connector-schema';
import { MICROSOFT_CREDENTIALS_URL, defineMicrosoftAuth } from '../oauth-providers';
import { EMAIL_PARAMS, SEND_EMAIL, GRAPH_MESSAGE } from './shared';

export const outlookMail: Connector = {
  id: 'outlookMail',
  name: 'Outlook Mail',
  color: '#0F6CBD',
  keywords: 'microsoft hotmail',
  docsUrl: 'https://learn.microsoft.com/graph/api/resources/mail-api-overview',
  credentialsUrl: MICROSOFT_CREDENTIALS_URL,
  baseUrl: 'https://graph.microsoft.com/v1.0/me',
  auth: defineMicrosoftAuth('Mail.ReadWrite Mail.Send'),
  test: { request: 'GET /mailFolders/inbox' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /sendMail',
      params: { ...EMAIL_PARAMS, attachment: 'file?' },
      json: {
        message: {
          ...GRAPH_MESSAGE,
          attachments: [
            {
              '@odata.type': '#microsoft.graph.fileAttachment',
              name: '{attachment|name}',
              contentBytes: '{attachment|base64}',
            },
          ],
        },
      },
    },
    listEmails: {
      request: 'GET /mailFolders/{folder}/messages',
      params: { folder: { type: 'id', default: 'inbox' } },
      sentence: 'in {folder}',
      query: { $top: 50, $select: 'subject,from,bodyPreview,isRead' },
      items: 'value',
      paging: { type: 'url', next: '["@odata.nextLink"]' },
      output: {
        id: ['id', 'AAMkAD'],
        subject: ['subject', 'Invoice'],
        from: ['from.emailAddress.address', 'ada@example.com'],
        preview: ['bodyPreview', 'Please find attached'],
        isRead: ['isRead', false],
      },
    },
    getEmail: {
      request: 'GET /messages/{messageId}',
      params: { messageId: 'id' },
      headers: { Prefer: 'outlook.body-content-type="text"' },
      output: {
        subject: ['subject', 'Invoice'],
        from: ['from.emailAddress.address', 'ada@example.com'],
        text: ['body.content', 'Please find attached'],
      },
    },
    moveEmail: {
      request: 'POST /messages/{messageId}/move',
      params: { messageId: 'id', folder: { type: 'id', default: 'archive' } },
      sentence: 'to {folder}',
      json: { destinationId: '{folder}' },
      output: { messageId: ['id', 'AAMkAD'] },
    },
    createDraft: {
      ...SEND_EMAIL,
      request: 'POST /messages',
      json: GRAPH_MESSAGE,
      output: { id: ['id', 'AAMkAD'] },
    },
  },
};
