import { UserError } from '../../i18n/user-error';
import { convertToText } from '../../macro/values/conversion';
import { getColumnNames, type Table } from '../../macro/values/table';
import { getField } from '../../macro/values/value';
import type { OverlayContent } from '../../overlay/macro-overlays';
import { OVERLAY_POSITIONS } from '../../overlay/overlay-positions';
import {
  PANEL_WIDTHS,
  type PanelContent,
  type PanelSize,
  type TableContent,
} from '../../overlay/panels';
import type { StepOverlays } from '../../overlay/step-overlays';
import { PALETTES } from '../../theme/tokens';
import type { ResolvedParams } from '../define-action';
import { defineUrlParam } from '../http/http-params';
import {
  defineBooleanParam,
  defineColorParam,
  defineMacroParam,
  defineNumberParam,
  definePathParam,
  defineRowsParam,
  defineTableParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { defineOverlayAction, previewOverlay } from './define-overlay-action';
import {
  defineIconParam,
  defineMessageParam,
  defineSizeParam,
  defineTitleParam,
  defineWindowParams,
  type WindowParams,
} from './overlay-params';

const MAX_BUTTON_COUNT = 6;
const MAX_MENU_ITEM_COUNT = 50;
const MAX_TABLE_ROW_COUNT = 50;
const MAX_TABLE_COLUMN_COUNT = 12;

type PanelParams = { title: string | undefined; size: PanelSize };
type TapTarget = { label: string; macro: string | undefined };

const TAP_TARGET_FIELDS = {
  label: defineTextParam({ labelKey: 'overlay.param.label' }),
  macro: makeOptional(defineMacroParam({ labelKey: 'overlay.param.macro' })),
};

function describePanel(
  { title = '', size }: PanelParams,
  parts: Partial<PanelContent>,
): OverlayContent {
  return { kind: 'panel', title, size, ...parts };
}

function listLabels(targets: TapTarget[], limit: number): string[] {
  if (targets.length > limit) {
    throw new UserError('overlay.error.tooManyItems', { limit });
  }
  return targets.map(({ label }) => label);
}

async function showOverlay(
  overlays: StepOverlays,
  params: ResolvedParams<WindowParams> & { closesOnTap?: boolean },
  content: OverlayContent,
  targets: Pick<TapTarget, 'macro'>[] = [],
): Promise<void> {
  const macroReferences = targets.map(({ macro }) => macro);
  await overlays.showOverlay({
    ...params,
    content,
    position: OVERLAY_POSITIONS[params.position],
    macroReferences,
  });
}

const showOverlayButton = defineOverlayAction({
  type: 'showOverlayButton',
  icon: 'circle-dot',
  params: {
    ...TAP_TARGET_FIELDS,
    isLabelShown: defineBooleanParam({ defaultValue: true }),
    icon: defineIconParam({ defaultValue: 'play' }),
    color: defineColorParam({
      defaultValue: PALETTES.dark.primary,
      labelKey: 'overlay.param.color',
    }),
    ...defineWindowParams('right'),
    closesOnTap: defineBooleanParam({ isAdvanced: true, labelKey: 'overlay.param.closesOnTap' }),
  },
  effects: ['overlays'],
  suggestedNextTypes: ['waitForOverlayTap'],
  example: { label: 'Start' },
  buildPreview: (params) => previewOverlay({ kind: 'button', ...params }),
  executeStep: (params, { overlays }) =>
    showOverlay(overlays, params, { kind: 'button', ...params }, [params]),
});

function describeTextPanel(
  params: PanelParams & { text: string | undefined; buttons: TapTarget[] },
): OverlayContent {
  return describePanel(params, {
    text: params.text,
    buttonLabels: listLabels(params.buttons, MAX_BUTTON_COUNT),
  });
}

const showOverlayPanel = defineOverlayAction({
  type: 'showOverlayPanel',
  icon: 'panel-top',
  params: {
    title: defineTextParam({ labelKey: 'overlay.param.title' }),
    text: defineMessageParam(),
    buttons: defineRowsParam({ fields: TAP_TARGET_FIELDS }),
    ...defineWindowParams('top'),
    closesOnTap: defineBooleanParam({
      defaultValue: true,
      isAdvanced: true,
      labelKey: 'overlay.param.closesOnTap',
    }),
    size: defineSizeParam('medium'),
  },
  effects: ['overlays'],
  suggestedNextTypes: ['waitForOverlayTap', 'updateOverlay', 'hideOverlay'],
  example: {
    title: 'Meter reading',
    text: '48213 kWh',
    buttons: [{ label: 'Save' }, { label: 'Skip' }],
  },
  buildPreview: (params) => previewOverlay(describeTextPanel(params)),
  executeStep: (params, { overlays }) =>
    showOverlay(overlays, params, describeTextPanel(params), params.buttons),
});

function describeMenu(params: PanelParams & { items: TapTarget[] }): OverlayContent {
  return describePanel(params, { menuLabels: listLabels(params.items, MAX_MENU_ITEM_COUNT) });
}

const showOverlayMenu = defineOverlayAction({
  type: 'showOverlayMenu',
  icon: 'menu',
  params: {
    title: defineTextParam({ labelKey: 'overlay.param.title' }),
    items: defineRowsParam({ fields: TAP_TARGET_FIELDS, minRowCount: 1 }),
    ...defineWindowParams('right'),
    closesOnTap: defineBooleanParam({
      defaultValue: true,
      isAdvanced: true,
      labelKey: 'overlay.param.closesOnTap',
    }),
    size: defineSizeParam('small'),
  },
  effects: ['overlays'],
  suggestedNextTypes: ['waitForOverlayTap'],
  example: { title: 'Shortcuts', items: [{ label: 'Start work' }, { label: 'Drive home' }] },
  buildPreview: (params) => previewOverlay(describeMenu(params)),
  executeStep: (params, { overlays }) =>
    showOverlay(overlays, params, describeMenu(params), params.items),
});

function describeProgress(
  params: PanelParams & { text: string | undefined; percent: number | undefined },
): OverlayContent {
  return describePanel(params, { text: params.text, percent: params.percent ?? null });
}

const showOverlayProgress = defineOverlayAction({
  type: 'showOverlayProgress',
  icon: 'loader',
  params: {
    title: defineTextParam({ labelKey: 'overlay.param.title' }),
    text: defineMessageParam(),
    percent: makeOptional(
      defineNumberParam({ min: 0, max: 100, labelKey: 'overlay.param.percent' }),
    ),
    ...defineWindowParams('top', 'untilRunEnds'),
    size: defineSizeParam('medium'),
  },
  effects: ['overlays'],
  suggestedNextTypes: ['updateOverlay', 'hideOverlay'],
  example: { title: 'Sending invoices', percent: 40 },
  buildPreview: (params) => previewOverlay(describeProgress(params)),
  executeStep: (params, { overlays }) => showOverlay(overlays, params, describeProgress(params)),
});

function describeImage(params: PanelParams & { path: string }, localPath: string): OverlayContent {
  return describePanel(params, {
    media: { type: 'image', path: localPath, label: params.title ?? params.path },
  });
}

const showOverlayImage = defineOverlayAction({
  type: 'showOverlayImage',
  icon: 'image',
  params: {
    path: definePathParam({ extensions: ['png', 'jpg', 'jpeg', 'webp', 'gif', 'bmp', 'heic'] }),
    title: defineTitleParam(),
    ...defineWindowParams('center'),
    size: defineSizeParam('medium'),
  },
  effects: ['overlays', 'fileReader'],
  example: { path: 'ticket.png', title: 'Ticket' },
  buildPreview: (params) => previewOverlay(describeImage(params, params.path)),
  // A copy has a new path each time, so the overlay never keeps showing an earlier version of the file.
  executeStep: async (params, { overlays, fileReader }) =>
    showOverlay(
      overlays,
      params,
      describeImage(params, await fileReader.copyToTemporaryPath(params.path)),
    ),
});

function describeTable(params: PanelParams & { table: Table }): OverlayContent {
  const allColumnNames = getColumnNames(params.table);
  if (allColumnNames.length > MAX_TABLE_COLUMN_COUNT) {
    throw new UserError('overlay.error.tooManyColumns', { limit: MAX_TABLE_COLUMN_COUNT });
  }
  const rows = params.table.slice(0, MAX_TABLE_ROW_COUNT);
  const table: TableContent = {
    columnNames: allColumnNames,
    rows: rows.map((row) => allColumnNames.map((name) => convertToText(getField(row, name) ?? ''))),
    omittedRowCount: params.table.length - rows.length,
  };
  return describePanel(params, { table });
}

const showOverlayTable = defineOverlayAction({
  type: 'showOverlayTable',
  icon: 'table',
  params: {
    table: defineTableParam(),
    title: defineTitleParam(),
    ...defineWindowParams('center'),
    size: defineSizeParam('large'),
  },
  effects: ['overlays'],
  example: {
    title: 'Prices',
    table: [
      { item: 'Coffee', price: 3.5 },
      { item: 'Tea', price: 2.8 },
    ],
  },
  buildPreview: (params) => previewOverlay(describeTable(params)),
  executeStep: (params, { overlays }) => showOverlay(overlays, params, describeTable(params)),
});

function describeWebPage({ url, title, size }: PanelParams & { url: string }): OverlayContent {
  const height = Math.round(PANEL_WIDTHS[size] * 1.15);
  return describePanel(
    { title: title ?? url.replace(/^https?:\/\/(?:[^/]*@)?([^/?#]*).*$/, '$1'), size },
    { media: { type: 'web', url, height } },
  );
}

const showOverlayWebPage = defineOverlayAction({
  type: 'showOverlayWebPage',
  icon: 'app-window',
  params: {
    url: defineUrlParam(),
    title: defineTitleParam(),
    ...defineWindowParams('center'),
    size: defineSizeParam('large'),
  },
  effects: ['overlays'],
  risks: ['sendsData'],
  example: { url: 'https://example.com' },
  buildPreview: (params) => previewOverlay(describeWebPage(params)),
  executeStep: (params, { overlays }) => showOverlay(overlays, params, describeWebPage(params)),
});

export const panelActions = [
  showOverlayButton,
  showOverlayPanel,
  showOverlayMenu,
  showOverlayProgress,
  showOverlayImage,
  showOverlayTable,
  showOverlayWebPage,
];
