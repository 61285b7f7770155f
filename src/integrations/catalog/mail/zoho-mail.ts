import type { Connector, SavingRequest } from '../../connector-schema';
import { SENDER, SEND_EMAIL } from './shared';

const FIND_ACCOUNT: SavingRequest = {
  request: 'GET /accounts',
  save: { accountId: ['data.0.accountId', '2560636000000008002'] },
};

export const zohoMail: Connector = {
  id: 'zohoMail',
  name: 'Zoho Mail',
  icon: 'zoho',
  docsUrl: 'https://www.zoho.com/mail/help/api/',
  credentialsUrl: 'https://api-console.zoho.com',
  baseUrl: 'https://mail.{domain}/api',
  fields: {
    domain: { type: 'host', options: ['zoho.com', 'zoho.eu', 'zoho.in', 'zoho.com.au', 'zoho.jp'] },
    from: SENDER,
  },
  auth: {
    type: 'oauth2',
    authorizeUrl: 'https://accounts.{domain}/oauth/v2/auth',
    tokenUrl: 'https://accounts.{domain}/oauth/v2/token',
    scope: 'ZohoMail.accounts.READ,ZohoMail.messages.ALL,ZohoMail.folders.READ',
    authorizeQuery: { access_type: 'offline', prompt: 'consent' },
    clientSecret: 'required',
    tokenPrefix: 'Zoho-oauthtoken',
  },
  errors: { message: ['data.moreInfo', 'data.errorCode'] },
  test: { request: 'GET /accounts', account: 'data.0.primaryEmailAddress' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      before: [FIND_ACCOUNT],
      request: 'POST /accounts/{accountId}/messages',
      json: {
        fromAddress: '{from}',
        toAddress: '{to|join}',
        subject: '{subject}',
        content: '{text}',
        mailFormat: 'plaintext',
      },
    },
    listEmails: {
      before: [FIND_ACCOUNT],
      request: 'GET /accounts/{accountId}/messages/view',
      params: { folderId: 'id' },
      query: { folderId: '{folderId}', limit: 100, start: '{$page}' },
      items: 'data',
      paging: { type: 'offset', pageSize: 100, start: 1 },
      output: {
        id: ['messageId', '1709876543210'],
        subject: ['subject', 'Invoice'],
        from: ['fromAddress', 'ada@example.com'],
        preview: ['summary', 'Please find attached'],
      },
    },
    listFolders: {
      before: [FIND_ACCOUNT],
      request: 'GET /accounts/{accountId}/folders',
      items: 'data',
      output: { id: ['folderId', '9000000002014'], name: ['folderName', 'Inbox'] },
    },
    clearUnread: {
      before: [FIND_ACCOUNT],
      request: 'PUT /accounts/{accountId}/updatemessage',
      params: { messageId: 'id' },
      // messageId is a 64-bit JSON number, which a JavaScript number would round.
      text: '{"mode":"markAsRead","messageId":[{messageId|requireDigits}]}',
      contentType: 'application/json',
    },
  },
};
