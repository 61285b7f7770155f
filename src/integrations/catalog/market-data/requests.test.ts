import { callOperation } from '../../../../test/support/connector-harness';

test.each([
  [
    'coinGecko.getPrice',
    { coinId: 'bitcoin', currency: 'EUR' },
    {
      url: 'https://api.coingecko.com/api/v3/simple/price',
      query: { ids: 'bitcoin', vs_currencies: 'eur' },
    },
    { bitcoin: { eur: 61000.5 } },
    61000.5,
  ],
  [
    'coinGecko.listPrices',
    { coinId: 'Bitcoin', currency: 'EUR', dayCount: 2 },
    {
      url: 'https://api.coingecko.com/api/v3/coins/bitcoin/market_chart',
      query: { vs_currency: 'eur', days: '2' },
      headers: { 'x-cg-demo-api-key': 'apiKey-secret' },
    },
    { prices: [[1799366400000, 61000.5]], market_caps: [], total_volumes: [] },
    [{ time: 1799366400000, price: 61000.5 }],
  ],
  [
    'coinMarketCap.getQuote',
    { coinId: 'Ethereum', currency: 'eur' },
    {
      url: 'https://pro-api.coinmarketcap.com/v3/cryptocurrency/quotes/latest',
      query: { slug: 'ethereum', convert: 'EUR' },
    },
    {
      status: { error_code: '0', error_message: '' },
      data: [{ slug: 'ethereum', quote: [{ symbol: 'EUR', price: 2950, percent_change_24h: -2 }] }],
    },
    { price: 2950, changePercent: -2 },
  ],
  [
    'coinMarketCap.getDetails',
    { coinId: 'ethereum' },
    {
      url: 'https://pro-api.coinmarketcap.com/v2/cryptocurrency/info',
      query: { slug: 'ethereum' },
    },
    { status: { error_code: 0 }, data: { 1027: { name: 'Ethereum', description: 'A coin' } } },
    { name: 'Ethereum', description: 'A coin' },
  ],
  [
    'massive.listCandles',
    { symbol: 'ibm', start: '2027-01-04', end: '2027-01-08', interval: 'week' },
    {
      url: 'https://api.massive.com/v2/aggs/ticker/IBM/range/1/week/2027-01-04/2027-01-08',
      headers: { authorization: 'Bearer apiKey-secret' },
    },
    { results: [{ t: 1799020800000, o: 220, h: 231, l: 218, c: 228, v: 9000 }] },
    [{ time: 1799020800000, open: 220, high: 231, low: 218, close: 228 }],
  ],
  [
    'binance.listCandles',
    { symbol: 'ethusdt', interval: '4h' },
    { url: 'https://api.binance.com/api/v3/klines', query: { symbol: 'ETHUSDT', interval: '4h' } },
    [[1799366400000, '3100.00', '3150.50', '3080.25', '3120.00', '812.4', 1799380799999]],
    [{ time: 1799366400000, open: 3100, high: 3150.5, low: 3080.25, close: 3120 }],
  ],
  [
    'binance.getPrice',
    { symbol: 'btcusdt' },
    { url: 'https://api.binance.com/api/v3/ticker/price', query: { symbol: 'BTCUSDT' } },
    { price: '67187.50000000' },
    67187.5,
  ],
  [
    'alphaVantage.getQuote',
    { symbol: 'IBM' },
    { url: 'https://www.alphavantage.co/query', query: { function: 'GLOBAL_QUOTE' } },
    { 'Global Quote': { '05. price': '228.5000', '09. change': '-1.2000' } },
    { price: 228.5, change: -1.2 },
  ],
  [
    'frankfurter.getExchangeRate',
    { fromCurrency: 'eur', toCurrency: 'usd' },
    { url: 'https://api.frankfurter.dev/v2/rates', query: { base: 'EUR', quotes: 'USD' } },
    [{ rate: 1.089 }],
    1.089,
  ],
  [
    'nbu.getExchangeRate',
    { currency: 'usd', date: '2027-01-08' },
    { query: { json: '', valcode: 'USD', date: '20270108' } },
    [{ rate: 41.5 }],
    41.5,
  ],
  [
    'cbr.listExchangeRates',
    {},
    { url: 'https://www.cbr.ru/scripts/XML_daily.asp' },
    '<ValCurs><Valute ID="R01820"><CharCode>JPY</CharCode><Nominal>100</Nominal><Value>61,2</Value><VunitRate>0,612</VunitRate></Valute></ValCurs>',
    [{ id: 'R01820', currency: 'JPY', rate: 0.612 }],
  ],
  [
    'ecb.getExchangeRate',
    { currency: 'usd' },
    { url: 'https://data-api.ecb.europa.eu/service/data/EXR/D.USD.EUR.SP00.A' },
    'KEY,TIME_PERIOD,OBS_VALUE\nEXR.D.USD,2027-01-08,1.089',
    { date: '2027-01-08', rate: 1.089 },
  ],
])(
  '%s sends its request and reads the answer',
  async (actionType, params, expectedRequest, body, expectedOutput) => {
    const { request, output } = await callOperation(actionType, { params, responses: [{ body }] });
    expect(request).toMatchObject({ method: 'GET', ...expectedRequest });
    expect(output).toEqual(expectedOutput);
  },
);

test.each([
  ['kraken.getQuote', { error: ['EQuery:Unknown asset pair'] }, 'Unknown asset pair'],
  ['finnhub.getQuote', { c: 0, h: 0, l: 0 }, 'Finnhub'],
  ['finnhub.getDetails', {}, 'Finnhub'],
  ['alphaVantage.getQuote', { 'Global Quote': {} }, 'Alpha Vantage'],
  [
    'coinMarketCap.getQuote',
    { status: { error_code: '400', error_message: 'No coin' } },
    'No coin',
  ],
  ['coinGecko.getPrice', {}, 'CoinGecko'],
])('%s fails instead of returning a wrong result for %j', async (actionType, body, expected) => {
  await expect(callOperation(actionType, { responses: [{ body }] })).rejects.toThrow(expected);
});
