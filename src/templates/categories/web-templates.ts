import { defineNumberParam } from '../../actions/params';
import { translate } from '../../i18n/i18n';
import { buildCondition, buildStep, defineInput, defineTemplate } from '../template-definition';

const url = defineInput('readWebPage', 'url');

const priceWatch = defineTemplate({
  id: 'priceWatch',
  icon: 'tag',
  color: 'emerald',
  inputs: {
    url,
    selector: defineInput('selectHtmlElements', 'selector', { defaultValue: '.price' }),
    maxPrice: defineNumberParam({ min: 0 }),
  },
  buildSteps: ({ selector, maxPrice, ...inputs }) => [
    buildStep('readWebPage', { url: inputs.url, format: 'html', outputName: 'page' }),
    buildStep('selectHtmlElements', {
      html: '{{page}}',
      selector,
      isFirstOnly: true,
      outputName: 'priceText',
    }),
    buildStep('parseNumber', { text: '{{priceText}}', outputName: 'price' }),
    buildCondition(['{{price}}', 'lessThanOrEqual', maxPrice ?? '…'], {
      then: [
        buildStep('showNotification', {
          title: translate('template.priceWatch.message'),
          text: '{{priceText}}',
        }),
      ],
    }),
  ],
});

const wakeComputer = defineTemplate({
  id: 'wakeComputer',
  icon: 'power',
  color: 'blue',
  inputs: {
    macAddress: defineInput('sendWakeOnLan', 'macAddress'),
    host: defineInput('sendWakeOnLan', 'host'),
    port: defineInput('sendWakeOnLan', 'port'),
  },
  buildSteps: (inputs) => [buildStep('sendWakeOnLan', inputs)],
});

const siteCheck = defineTemplate({
  id: 'siteCheck',
  icon: 'activity',
  color: 'orange',
  inputs: { url },
  buildSteps(inputs) {
    const title = translate('template.siteCheck.message');
    const alert = buildStep('showNotification', { title, text: '{{error.message}}' });
    return [buildStep('sendHttpRequest', { url: inputs.url, onError: 'else' }, { else: [alert] })];
  },
});

const feedAlerts = defineTemplate({
  id: 'feedAlerts',
  icon: 'rss',
  color: 'amber',
  inputs: { url },
  buildSteps(inputs) {
    const params = { title: '{{article.title}}', text: '{{article.url}}' };
    const loop = [buildStep('showNotification', params)];
    return [
      buildStep('readRssFeed', {
        url: inputs.url,
        isNewOnly: true,
        maxItemCount: 5,
        outputName: 'articles',
      }),
      buildStep('repeatForEach', { items: '{{articles}}', itemName: 'article' }, { loop }),
    ];
  },
});

const webTableToCsv = defineTemplate({
  id: 'webTableToCsv',
  icon: 'table',
  color: 'teal',
  inputs: {
    url,
    tableNumber: defineInput('extractHtmlTable', 'tableNumber'),
    path: defineInput('writeCsvFile', 'path', { defaultValue: 'table.csv' }),
  },
  buildSteps: ({ tableNumber, path, ...inputs }) => [
    buildStep('readWebPage', { url: inputs.url, format: 'html', outputName: 'page' }),
    buildStep('extractHtmlTable', { html: '{{page}}', tableNumber, outputName: 'rows' }),
    buildStep('writeCsvFile', { path, table: '{{rows}}', ifExists: 'keepBoth' }),
  ],
});

export const webTemplates = [priceWatch, wakeComputer, siteCheck, feedAlerts, webTableToCsv];
