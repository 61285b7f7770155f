import { createConnectorRuntime } from '../../../../test/support/connector-harness';
import { testConnection } from '../../connect-service';
import { resend } from './resend';

async function runConnectionTest(errorBody) {
  const { runtime, service, saveConnection } = await createConnectorRuntime();
  await saveConnection('resend');
  service.respond = () => ({ status: 401, body: errorBody });
  return testConnection(await runtime.integrations.openSession(resend));
}

test('the connection test accepts a sending-only key', async () => {
  await expect(runConnectionTest({ name: 'restricted_api_key' })).resolves.toBeUndefined();
});

test('the connection test rejects any other 401 response', async () => {
  await expect(runConnectionTest({ name: 'missing_api_key' })).rejects.toMatchObject({
    kind: 'unauthorized',
  });
});

test('a read with a sending-only key is refused, not unauthorized', async () => {
  const { runtime, service, saveConnection } = await createConnectorRuntime();
  await saveConnection('resend');
  service.respond = () => ({ status: 401, body: { name: 'restricted_api_key' } });
  const session = await runtime.integrations.openSession(resend);
  await expect(session.sendRequest(resend.operations.listEmails)).rejects.toMatchObject({
    kind: 'refused',
  });
});
