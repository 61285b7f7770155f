import type { FieldOptions, Operation, ParamOptions } from '../../connector-schema';

export const EMAIL_ADDRESS: ParamOptions = { type: 'id', example: 'ada@example.com' };
/** The verified sender address of a mail delivery service. */
export const SENDER: FieldOptions = { type: 'text', example: 'me@example.com' };
export const EMAIL_PARAMS: Operation['params'] = {
  to: { type: 'list', example: ['ada@example.com'] },
  subject: 'text',
  text: 'multiline',
};
export const SEND_EMAIL: Pick<Operation, 'params' | 'sentence'> = {
  params: EMAIL_PARAMS,
  sentence: '{subject} to {to}',
};
export const EMAIL_OBJECTS = { $each: 'to', as: { email: '{$item}' } };

export const GRAPH_MESSAGE = {
  subject: '{subject}',
  body: { contentType: 'Text', content: '{text}' },
  toRecipients: { $each: 'to', as: { emailAddress: { address: '{$item}' } } },
};
