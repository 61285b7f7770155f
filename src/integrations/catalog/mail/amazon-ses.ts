import type { Connector } from '../../connector-schema';
import { SENDER, SEND_EMAIL } from './shared';

export const amazonSes: Connector = {
  id: 'amazonSes',
  name: 'Amazon SES',
  color: '#C7254E',
  keywords: 'aws',
  docsUrl: 'https://docs.aws.amazon.com/ses/latest/APIReference-V2/',
  credentialsUrl: 'https://console.aws.amazon.com/iam/home#/security_credentials',
  baseUrl: 'https://email.{region}.amazonaws.com/v2/email',
  fields: {
    accessKeyId: 'text',
    secretAccessKey: 'secret',
    region: { type: 'text', default: 'us-east-1' },
    from: SENDER,
  },
  auth: { type: 'awsSigV4', service: 'ses', region: '{region}' },
  test: { request: 'GET /account' },
  operations: {
    sendEmail: {
      ...SEND_EMAIL,
      request: 'POST /outbound-emails',
      json: {
        FromEmailAddress: '{from}',
        Destination: { ToAddresses: '{to}' },
        Content: {
          Simple: {
            Subject: { Data: '{subject}', Charset: 'UTF-8' },
            Body: { Text: { Data: '{text}', Charset: 'UTF-8' } },
          },
        },
      },
      output: { messageId: ['MessageId', '0100018d'] },
    },
    sendTemplate: {
      request: 'POST /outbound-bulk-emails',
      params: { to: 'list', name: 'id', fields: 'keyValue' },
      sentence: '{name} to {to}',
      json: {
        FromEmailAddress: '{from}',
        DefaultContent: { Template: { TemplateName: '{name}', TemplateData: '{fields|json}' } },
        BulkEmailEntries: { $each: 'to', as: { Destination: { ToAddresses: ['{$item}'] } } },
      },
      items: 'BulkEmailEntryResults',
      output: { status: ['Status', 'SUCCESS'], messageId: ['MessageId', '0100018d'] },
    },
    listDomains: {
      request: 'POST /list-identities',
      json: { PageSize: 100, NextToken: '{$page}' },
      isReadOnly: true,
      items: 'EmailIdentities',
      paging: { type: 'cursor', next: 'NextToken' },
      output: { name: ['IdentityName', 'example.com'], canSend: ['SendingEnabled', true] },
    },
  },
};
