import { createConnectorRuntime } from '../../../test/support/connector-harness';
import { validateParams } from '../../engine/step-validation';
import { TRIGGER_REGISTRY } from '../../triggers/trigger-registry';
import { buildTemplateDraft, saveTemplateDraft } from '../template-macro';
import { serviceTemplates } from './service-templates';

const NOTIFICATION = {
  appName: 'Bank',
  title: 'Card',
  text: 'Hello',
  time: '2027-01-11T10:00:00Z',
};

let app;
beforeAll(async () => {
  app = await createConnectorRuntime();
});

/** Returns the body of the one request that the template sends. */
async function runTemplate(templateId, values, triggerData) {
  await app.saveConnection('telegram', { chatId: '42' });
  await app.saveConnection('googleSheets');
  const draft = buildTemplateDraft(
    serviceTemplates.find(({ id }) => id === templateId),
    values,
  );
  for (const { type, config } of draft.triggers) {
    expect(validateParams(TRIGGER_REGISTRY.get(type).params, config)).toEqual({});
  }
  const macro = await saveTemplateDraft(app.runtime, draft, false);
  const { run } = await app.runtime.runs.startRun({ macro, triggerData }).result;
  expect(run).toMatchObject({ status: 'ok', message: '' });
  expect(app.service.requests).toHaveLength(1);
  return app.service.requests[0].body;
}

test('forwardToTelegram sends the notification to the chat of the connection', async () => {
  expect(await runTemplate('forwardToTelegram', { app: 'Bank' }, NOTIFICATION)).toMatchObject({
    chat_id: '42',
    text: 'Bank: Card\nHello',
  });
});

test.each([
  ['You paid $1,299.50 at Shop. Balance $20.00', 1299.5],
  ['11.01.2027 *1234 Оплата 1 250,00 UAH', 1250],
  ['Paid 4.20.', 4.2],
  ['Your card is on its way', ''],
])('paymentsToSheet reads "%s" as %j', async (text, amount) => {
  const { values } = await runTemplate(
    'paymentsToSheet',
    { app: 'Bank' },
    { ...NOTIFICATION, text },
  );
  expect(values).toEqual([[NOTIFICATION.time, amount, 'Card', text]]);
});

test('lowBatteryToTelegram sends the chosen text', async () => {
  expect(await runTemplate('lowBatteryToTelegram', { text: 'Low', chatId: '7' })).toMatchObject({
    chat_id: '7',
    text: 'Low',
  });
});

test('locationToSheet adds the time and the coordinates', async () => {
  const { values } = await runTemplate('locationToSheet', {});
  expect(values).toEqual([
    [expect.stringMatching(/^\d{4}-/), expect.any(Number), expect.any(Number)],
  ]);
});
