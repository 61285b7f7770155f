import { PROVIDER_FAILURES } from '../../dev/stand-ins/ai/provider-failures';
import { TEST_API_KEY } from '../../dev/stand-ins/ai/test-api-key';

/**
 * Configures a provider on a test runtime as its default, and returns controls for the fake behind
 * it. Requests travel over real HTTP to the loopback stand-in.
 */
export async function connectFakeAi({ runtime, environment }, providerId = 'openai') {
  const { aiServer } = environment.host;
  const { providers } = runtime.ai;
  environment.conditions.setState({ isOnline: true });
  await providers.saveApiKey(providerId, TEST_API_KEY);
  await providers.setDefaultProvider(providerId);
  await aiServer.setReplies([]);
  return {
    client: providers.createClient(providers.getProvider(providerId)),
    /** Answers the next requests with values, in order: text as it is, anything else as JSON. */
    replyWith: (...values) =>
      aiServer.setReplies(
        values.map((value) => (typeof value === 'string' ? { text: value } : { json: value })),
      ),
    /** name is a key of PROVIDER_FAILURES, such as rateLimitThenSuccess, serverError or hang. */
    failWith: (name) => aiServer.setReplies(PROVIDER_FAILURES[name]),
    goOffline: () => environment.conditions.setState({ isOnline: false }),
    listRequests: () => aiServer.listRequests(),
    /** The bodies of all requests since the last replyWith, as one text. */
    readSentText: async () =>
      JSON.stringify((await aiServer.listRequests()).map(({ body }) => body)),
  };
}

/** Imports the stand-in's model file, makes it the default, and returns its controls. */
export async function connectLocalModel({ runtime, platform }) {
  platform.simulatedLocalModel.copyDurationMs = 0;
  const options = { signal: new AbortController().signal, onProgress: () => undefined };
  await runtime.ai.providers.importModelFile(await platform.modelFiles.pickFile(), options);
  await runtime.ai.providers.setDefaultProvider('local');
  return platform.simulatedLocalModel;
}
