import { UserError } from '../../i18n/user-error';
import { createTable } from '../../macro/values/table';
import { defineAction } from '../define-action';
import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { definePhoneNumberParam } from './device-params';

/** About ten SMS. Each part is charged, so a variable with a whole page must not go out. */
const MAX_SMS_LENGTH = 1600;
const SIM_SLOT_INDEXES = { default: null, sim1: 0, sim2: 1 };
const MOCK_CONTACT = {
  name: 'Anna Berg',
  phone: '+12025550123',
  email: 'anna@example.com',
  phones: ['+12025550123'],
  emails: ['anna@example.com'],
  id: '17',
};

const sendSms = defineAction({
  type: 'sendSms',
  icon: 'message-square-text',
  params: {
    phoneNumber: definePhoneNumberParam(),
    text: defineTextParam({ labelKey: 'device.param.message', isMultiline: true }),
    sim: defineChoiceParam({ options: ['default', 'sim1', 'sim2'], isAdvanced: true }),
  },
  effects: ['communication'],
  // Without phoneState, Android throws when it divides a long text outside the GSM alphabet.
  permissions: ['sendSms', 'phoneState'],
  risks: ['cost', 'sendsData'],
  example: { phoneNumber: '+1 202 555 0123', text: 'On my way' },
  async executeStep({ phoneNumber, text, sim }, { communication, signal }) {
    if (text.trim() === '' || text.length > MAX_SMS_LENGTH) {
      throw new UserError('device.error.smsLength', { limit: MAX_SMS_LENGTH });
    }
    await communication.sendSms(phoneNumber, text, SIM_SLOT_INDEXES[sim], signal);
  },
});

const composeSms = defineAction({
  type: 'composeSms',
  icon: 'message-square-plus',
  params: {
    phoneNumber: makeOptional(definePhoneNumberParam()),
    text: defineTextParam({
      labelKey: 'device.param.message',
      isMultiline: true,
      defaultValue: '',
    }),
  },
  effects: ['communication'],
  example: { phoneNumber: '+1 202 555 0123', text: 'Running late' },
  getSentenceVariant: ({ phoneNumber }) => (phoneNumber ? 'addressed' : undefined),
  executeStep: ({ phoneNumber = '', text }, { communication }) =>
    communication.startActivity({
      action: 'android.intent.action.SENDTO',
      uri: `smsto:${phoneNumber}`,
      extras: { sms_body: text },
    }),
});

function encodeAddresses(addresses: string): string {
  return addresses
    .split(/[,;\n]/)
    .map((address) => encodeURIComponent(address.trim()).replace('%40', '@'))
    .filter(Boolean)
    .join(',');
}

const composeEmail = defineAction({
  type: 'composeEmail',
  icon: 'mail-plus',
  params: {
    recipients: defineTextParam({
      isIdentifier: true,
      defaultValue: '',
      placeholder: 'anna@example.com',
    }),
    subject: defineTextParam({ defaultValue: '' }),
    text: defineTextParam({
      labelKey: 'device.param.message',
      isMultiline: true,
      defaultValue: '',
    }),
    copyRecipients: defineTextParam({ isIdentifier: true, defaultValue: '', isAdvanced: true }),
    blindCopyRecipients: defineTextParam({
      isIdentifier: true,
      defaultValue: '',
      isAdvanced: true,
    }),
  },
  effects: ['communication'],
  example: { recipients: 'anna@example.com', subject: 'Weekly report' },
  getSentenceVariant: ({ recipients }) => (recipients ? 'addressed' : undefined),
  executeStep(
    { recipients, subject, text, copyRecipients, blindCopyRecipients },
    { communication },
  ) {
    const fields = {
      cc: encodeAddresses(copyRecipients),
      bcc: encodeAddresses(blindCopyRecipients),
      subject: encodeURIComponent(subject),
      body: encodeURIComponent(text),
    };
    const query = Object.entries(fields)
      .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
      .join('&');
    return communication.startActivity({
      action: 'android.intent.action.SENDTO',
      uri: `mailto:${encodeAddresses(recipients)}${query && `?${query}`}`,
      extras: {},
    });
  },
});

const dialNumber = defineAction({
  type: 'dialNumber',
  icon: 'phone',
  params: { phoneNumber: definePhoneNumberParam({ allowsServiceCodes: true }) },
  effects: ['communication'],
  example: { phoneNumber: '+1 202 555 0123' },
  executeStep: ({ phoneNumber }, { communication }) =>
    communication.startActivity({
      action: 'android.intent.action.DIAL',
      uri: `tel:${encodeURIComponent(phoneNumber)}`,
      extras: {},
    }),
});

const startCall = defineAction({
  type: 'startCall',
  icon: 'phone-outgoing',
  params: { phoneNumber: definePhoneNumberParam(), usesSpeaker: defineBooleanParam() },
  effects: ['communication'],
  permissions: ['callPhone'],
  risks: ['cost'],
  example: { phoneNumber: '+1 202 555 0123' },
  executeStep: ({ phoneNumber, usesSpeaker }, { communication }) =>
    communication.startCall(phoneNumber, usesSpeaker),
});

const findContacts = defineAction({
  type: 'findContacts',
  icon: 'user-search',
  params: {
    field: defineChoiceParam({ options: ['name', 'phone', 'email'] }),
    query: defineTextParam(),
    limit: defineNumberParam({
      defaultValue: 20,
      min: 1,
      max: 500,
      isInteger: true,
      isAdvanced: true,
    }),
  },
  effects: ['communication'],
  permissions: ['readContacts'],
  output: { type: 'table', defaultName: 'contacts', mock: [MOCK_CONTACT] },
  suggestedNextTypes: ['sendSms', 'startCall', 'composeEmail'],
  example: { query: 'Anna' },
  async executeStep({ field, query, limit }, { communication }) {
    // Android would answer an empty query with every contact.
    const contacts =
      query.trim() === '' ? [] : await communication.findContacts(field, query.trim(), limit);
    const rows = contacts.map((contact) => ({
      ...contact,
      phone: contact.phones[0] ?? '',
      email: contact.emails[0] ?? '',
    }));
    return createTable(Object.keys(MOCK_CONTACT), rows);
  },
});

const createContact = defineAction({
  type: 'createContact',
  icon: 'user-plus',
  params: {
    name: defineTextParam(),
    phoneNumber: makeOptional(definePhoneNumberParam()),
    email: defineTextParam({ isIdentifier: true, defaultValue: '' }),
    company: defineTextParam({ defaultValue: '', isAdvanced: true }),
    allowsDuplicate: defineBooleanParam({ isAdvanced: true }),
  },
  effects: ['communication'],
  permissions: ['writeContacts'],
  output: { type: 'text', defaultName: 'contactId', mock: MOCK_CONTACT.id },
  example: { name: 'Anna Berg', phoneNumber: '+1 202 555 0123' },
  async executeStep(
    { name, phoneNumber = '', email, company, allowsDuplicate },
    { communication },
  ) {
    const [duplicate] =
      phoneNumber && !allowsDuplicate
        ? await communication.findContacts('phone', phoneNumber, 1)
        : [];
    if (duplicate) {
      throw new UserError('device.error.contactExists', { name: duplicate.name });
    }
    return communication.createContact({ name, phone: phoneNumber, email: email.trim(), company });
  },
});

export const messagingActions = [
  sendSms,
  composeSms,
  composeEmail,
  dialNumber,
  startCall,
  findContacts,
  createContact,
];
