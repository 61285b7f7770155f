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
  ['finnhub.getQuote', { c: 0, h: 0, l: 0, t: 0 }, 'Finnhub'],
  ['coinGecko.getPrice', {}, 'CoinGecko'],
])('%s fails instead of returning a wrong price for %j', async (actionType, body, expected) => {
  await expect(callOperation(actionType, { responses: [{ body }] })).rejects.toThrow(expected);
});
