import { callOperation } from '../../../test/support/connector-harness';

const createRows = (rowCount) => Array.from({ length: rowCount }, (_, id) => ({ id }));
const GRAPH_PAGE = { value: [{}], '@odata.nextLink': 'https://graph.microsoft.com/v1.0/x?skip=a' };
const MASSIVE_PAGE = { results: [{}], next_url: 'https://api.massive.com/x?cursor=a' };

test.each([
  ['discord.listServers', { body: [{ id: '7' }] }, { query: { after: '7' } }],
  [
    'nextcloudTalk.listMessages',
    { headers: { 'x-chat-last-given': '7' }, body: { ocs: { data: [{ id: 7 }] } } },
    { query: { lastKnownMessageId: '7' } },
  ],
  ['microsoftTeams.listTeams', { body: GRAPH_PAGE }, { query: { skip: 'a' } }],
  ['microsoftTeams.listChannels', { body: GRAPH_PAGE }, { query: { skip: 'a' } }],
  ['mailjet.listTemplates', { body: { Data: createRows(200) } }, { query: { Offset: '200' } }],
  ['pushbullet.listDevices', { body: { devices: [{}], cursor: 'a' } }, { query: { cursor: 'a' } }],
  ['supabase.findRows', { body: createRows(1000) }, { query: { offset: '1000' } }],
  ['microsoftExcel.listRows', { body: { value: createRows(500) } }, { query: { $skip: '500' } }],
  [
    'linear.listTeams',
    { body: { data: { teams: { nodes: [{}], pageInfo: { endCursor: 'a', hasNextPage: true } } } } },
    { body: { variables: { after: 'a' } } },
  ],
  ['fred.searchSymbols', { body: { seriess: createRows(100) } }, { query: { offset: '100' } }],
  ['massive.searchSymbols', { body: MASSIVE_PAGE }, { query: { cursor: 'a' } }],
  ['massive.searchNews', { body: MASSIVE_PAGE }, { query: { cursor: 'a' } }],
])('%s requests the second page', async (actionType, firstResponse, expectedRequest) => {
  const { requests } = await callOperation(actionType, {
    params: { maxItems: 2000 },
    responses: [firstResponse],
  });
  expect(requests[1]).toMatchObject(expectedRequest);
});

test.each(['mailgun.listEvents', 'mailgun.listBounces'])(
  '%s joins pages up to the first empty one, which also names a next page',
  async (actionType) => {
    const responses = [2, 1, 0].map((rowCount, index) => ({
      body: { items: createRows(rowCount), paging: { next: `https://api.mailgun.net/${index}` } },
    }));
    const { requests, output } = await callOperation(actionType, { responses });
    expect([requests.length, output.length]).toEqual([3, 3]);
  },
);

test.each([
  ['maxMessenger.listMessages', 'count'],
  ['adafruitIo.getHistory', 'limit'],
  ['binance.listCandles', 'limit'],
  ['bybit.listCandles', 'limit'],
  ['twelveData.listCandles', 'outputsize'],
  ['nominatim.findLocation', 'limit'],
])('%s sends maxItems as %s', async (actionType, queryName) => {
  const { request } = await callOperation(actionType, { params: { maxItems: 35 } });
  expect(request.query[queryName]).toBe('35');
});
