import { getFileName, joinPath, sanitizeFileName } from '../../files/user-path';
import { formatByteSize } from '../../i18n/format';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { findHeader } from '../../network/headers';
import type { ClientResponse } from '../../network/http-client';
import { convertResponseToValue } from '../../network/response';
import { parseUrl } from '../../network/url';
import { defineAction } from '../define-action';
import {
  defineChoiceParam,
  defineConflictParam,
  defineKeyValueParam,
  definePathParam,
  defineTextParam,
  makeOptional,
} from '../params';
import { buildRequest, CONNECTION_PARAMS, sendChecked, type Payload } from './connection';
import { defineUrlParam } from './http-params';
import { createTextParts, describeUpload, RESPONSE_OUTPUT } from './request-actions';

export const uploadFile = defineAction({
  type: 'uploadFile',
  icon: 'upload',
  params: {
    path: definePathParam(),
    url: defineUrlParam(),
    encoding: defineChoiceParam({ options: ['multipart', 'raw'] }),
    fieldName: defineTextParam({
      defaultValue: 'file',
      isIdentifier: true,
      isVisible: ({ encoding }) => encoding === 'multipart',
    }),
    fields: defineKeyValueParam({ isVisible: ({ encoding }) => encoding === 'multipart' }),
    method: defineChoiceParam({
      options: ['POST', 'PUT', 'PATCH'],
      isVerbatim: true,
      isAdvanced: true,
    }),
    ...CONNECTION_PARAMS,
  },
  output: RESPONSE_OUTPUT,
  effects: ['http', 'fileReader'],
  risks: ['sendsData'],
  example: { path: 'report.pdf', url: 'https://example.com/upload' },
  async executeStep(params, context) {
    const file = await describeUpload(params.path, context.fileReader);
    const payload: Payload =
      params.encoding === 'raw'
        ? { body: { type: 'file', localPath: file.localPath }, contentType: file.mimeType }
        : {
            body: {
              type: 'multipart',
              parts: [...createTextParts(params.fields), { name: params.fieldName, ...file }],
            },
          };
    return convertResponseToValue(
      await sendChecked(buildRequest(params, context, params.method, payload), params, context),
    );
  },
});

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** The name that the server proposes, else the last part of the address. */
export function getProposedFileName({ headers, url }: ClientResponse): string {
  const disposition = findHeader(headers, 'content-disposition') ?? '';
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(disposition)?.[1];
  const plainName = /filename="?([^";]+)/i.exec(disposition)?.[1];
  const name = encodedName
    ? decodePercentEscapes(encodedName)
    : (plainName ?? decodePercentEscapes(getFileName(parseUrl(url).pathname)));
  return getFileName(name) || 'download';
}

export const downloadFile = defineAction({
  type: 'downloadFile',
  icon: 'download',
  params: {
    url: defineUrlParam(),
    directory: definePathParam({ target: 'directory', access: 'write', defaultValue: '.' }),
    fileName: makeOptional(defineTextParam({ isIdentifier: true })),
    ifExists: defineConflictParam({ defaultValue: 'keepBoth' }),
    ...CONNECTION_PARAMS,
  },
  output: { type: 'text', defaultName: 'path', mock: 'download.pdf' },
  effects: ['http', 'fileWriter'],
  risks: ['sendsData'],
  example: { url: 'https://example.com/report.pdf' },
  async executeStep(params, context) {
    const { fileWriter, log } = context;
    const downloadPath = await fileWriter.createTemporaryPath();

    function reportProgress(receivedBytes: number, totalBytes: number): void {
      const received = formatByteSize(receivedBytes);
      log.setProgress(
        totalBytes < 0
          ? received
          : translate('network.log.progress', { received, total: formatByteSize(totalBytes) }),
      );
    }

    const response = await sendChecked(
      { ...buildRequest(params, context), downloadPath, onProgress: reportProgress },
      params,
      context,
    );
    if (response.statusCode >= 300) {
      throw new UserError('network.error.status', {
        host: parseUrl(response.url).host,
        statusCode: response.statusCode,
      });
    }
    const fileName = sanitizeFileName(params.fileName ?? getProposedFileName(response));
    return fileWriter.commitFile(
      downloadPath,
      joinPath(params.directory, fileName),
      params.ifExists,
    );
  },
});
