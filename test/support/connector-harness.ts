import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createSampleConnection } from '../../dev/stand-ins/integrations/sample-connection';
import {
  replyWithSample,
  startServiceServer,
} from '../../dev/stand-ins/integrations/service-server';
import { nodeHttpTransport } from '../../dev/stand-ins/network/node-http';
import { findConnector } from '../../src/integrations/catalog';
import { getConnectorId } from '../../src/integrations/connector';
import { createTestRuntime } from './test-runtime';

export { createSampleCredentials } from '../../dev/stand-ins/integrations/sample-connection';

const servers = [];
afterAll(() => servers.forEach((server) => server.close()));

async function parseBody({ headers, body }) {
  const contentType = headers['content-type'] ?? '';
  if (contentType.includes('json') && body !== '') {
    return JSON.parse(body);
  }
  if (!/form-(data|urlencoded)/.test(contentType)) {
    return body;
  }
  const form = await new Response(body, { headers: { 'content-type': contentType } }).formData();
  const fields = {};
  for (const [name, part] of form) {
    const value =
      typeof part === 'string' ? part : { fileName: part.name, text: await part.text() };
    fields[name] = name in fields ? [fields[name], value].flat() : value;
  }
  return fields;
}

/**
 * A test runtime whose every request goes to the loopback stand-in. Set `service.respond` to answer
 * them; it receives the request and its index in `service.requests`, and undefined gives a sample.
 */
export async function createConnectorRuntime(overrides = {}) {
  const service = { requests: [], respond: () => undefined };
  const server = await startServiceServer(async (received) => {
    const [url, query] = received.url.split('?');
    const request = {
      method: received.method,
      url,
      query: Object.fromEntries(new URLSearchParams(query)),
      headers: received.headers,
      body: await parseBody(received),
    };
    const reply = await service.respond(request, service.requests.push(request) - 1);
    return reply === undefined ? replyWithSample(received) : reply;
  });
  servers.push(server);
  const http = {
    sendRequest: (request, ...rest) =>
      nodeHttpTransport.sendRequest(
        { ...request, url: server.getLoopbackUrl(request.url) },
        ...rest,
      ),
  };
  const testRuntime = await createTestRuntime({ ...overrides, platformOverrides: { http } });
  const { integrations } = testRuntime.runtime;
  writeFileSync(path.join(testRuntime.filesDirectory, 'sample.txt'), 'Sample');

  /** Saves a connection without testing it, and forgets earlier requests. */
  async function saveConnection(connectorId, credentials = {}, token = {}) {
    const connector = findConnector(connectorId);
    Object.assign(service, { requests: [], respond: () => undefined });
    await integrations.connections.saveConnection(
      connectorId,
      createSampleConnection(connector, credentials, token),
    );
  }

  return { ...testRuntime, service, saveConnection };
}

let sharedRuntime;

/**
 * Runs one operation as a step. responses answer its requests in order, a token exchange included.
 * `request` is the last request. docs/connectors.md has an example.
 */
export async function callOperation(actionType, { credentials, params, responses = [] } = {}) {
  const { runtime, service, saveConnection, runAction } = await (sharedRuntime ??=
    createConnectorRuntime());
  await saveConnection(getConnectorId(actionType), credentials);
  service.respond = (_request, index) => responses[index];
  const output = await runAction(actionType, {
    ...runtime.registry.get(actionType).example,
    ...params,
  });
  return { output, requests: service.requests, request: service.requests.at(-1) };
}
