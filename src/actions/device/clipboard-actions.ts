import { UserError } from '../../i18n/user-error';
import { defineAction } from '../define-action';
import { defineBooleanParam, defineTextParam } from '../params';

/** The text crosses a 1 MB Binder buffer that the whole process shares. */
const MAX_CLIPBOARD_LENGTH = 200_000;

const getClipboardText = defineAction({
  type: 'getClipboardText',
  icon: 'clipboard-paste',
  params: {},
  effects: ['clipboard'],
  output: { type: 'text', defaultName: 'clipboardText', mock: 'Copied text' },
  suggestedNextTypes: ['setClipboardText', 'showNotification'],
  example: {},
  executeStep: (_params, { clipboard }) => clipboard.readText(),
});

const setClipboardText = defineAction({
  type: 'setClipboardText',
  icon: 'clipboard-copy',
  params: {
    text: defineTextParam({ labelKey: 'device.param.text', isMultiline: true }),
    isSensitive: defineBooleanParam({ isAdvanced: true }),
  },
  effects: ['clipboard'],
  example: { text: 'Hello' },
  async executeStep({ text, isSensitive }, { clipboard, run }) {
    if (text.length > MAX_CLIPBOARD_LENGTH) {
      throw new UserError('device.error.clipboardTooLong', { limit: MAX_CLIPBOARD_LENGTH });
    }
    await clipboard.writeText(text, isSensitive || run.redactText(text) !== text);
  },
});

const clearClipboard = defineAction({
  type: 'clearClipboard',
  icon: 'clipboard-x',
  params: {},
  effects: ['clipboard'],
  example: {},
  executeStep: (_params, { clipboard }) => clipboard.clearContent(),
});

export const clipboardActions = [getClipboardText, setClipboardText, clearClipboard];
