import { defineGroup } from '../define-action';
import { fetchAllPages } from './paging-action';
import {
  clearCookies,
  fetchJson,
  postJson,
  sendGraphqlQuery,
  sendHttpRequest,
  submitHttpForm,
} from './request-actions';
import { socketActions } from './socket-actions';
import { downloadFile, uploadFile } from './transfer-actions';
import { buildUrl, parseUrl } from './url-actions';
import { webPageActions } from './web-page-actions';

const requestActions = defineGroup('http', 'requests', [
  sendHttpRequest,
  fetchJson,
  postJson,
  submitHttpForm,
  uploadFile,
  downloadFile,
  fetchAllPages,
  sendGraphqlQuery,
  clearCookies,
  parseUrl,
  buildUrl,
]);

export const httpActions = [...requestActions, ...webPageActions, ...socketActions];
