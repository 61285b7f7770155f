import { describeUpload } from '../../actions/http/request-actions';
import { getProposedFileName } from '../../actions/http/transfer-actions';
import type { StepContext } from '../../engine/step-context';
import type { FileReader } from '../../files/file-reader';
import type { ConflictMode } from '../../files/file-writer';
import { getFileName, joinPath, sanitizeFileName } from '../../files/user-path';
import { UserError } from '../../i18n/user-error';
import type { Value } from '../../macro/values/value';
import { findHeader } from '../../network/headers';
import type { EffectServices } from '../../runtime/features';
import { getFields, getParams } from '../connector';
import type { Connector, Operation } from '../connector-schema';
import type { ConnectorSession } from '../connector-session';
import { getLabel } from '../connector-texts';
import { UploadFile } from '../requests/filters';
import { renderText, type TemplateScope } from '../requests/template';
import { runEarlierRequests, runOperation } from '../run-operation';
import { convertParam } from './operation-params';

export type OperationContext = StepContext &
  Pick<EffectServices, 'integrations' | 'fileReader' | 'fileWriter'>;

type Values = TemplateScope['values'];

async function loadUpload(
  path: string,
  operation: Operation,
  files: FileReader,
): Promise<UploadFile> {
  const isEmbedded = operation.mime !== undefined || JSON.stringify(operation).includes('|base64');
  const { sizeBytes } = await files.getFileInfo(path);
  const bytes = isEmbedded ? await files.readBytes(path) : undefined;
  return new UploadFile(await describeUpload(path, files), sizeBytes, bytes);
}

async function convertParams(
  session: ConnectorSession,
  operation: Operation,
  resolvedParams: Record<string, unknown>,
  { clock, fileReader }: OperationContext,
): Promise<Values> {
  const fields = getFields(session.connector);
  const connectionValues = session.createScope().values;
  const values: Values = {};
  for (const [name, param] of Object.entries(getParams(operation))) {
    const resolved = resolvedParams[name];
    if (name in fields && !param.isOptional && (resolved ?? connectionValues[name]) === undefined) {
      throw new UserError('integrations.error.missingValue', { label: getLabel(name, param) });
    }
    values[name] =
      param.type === 'file' && typeof resolved === 'string'
        ? await loadUpload(resolved, operation, fileReader)
        : convertParam(param, resolved, clock.getTimeZone());
  }
  return values;
}

async function downloadFile(
  session: ConnectorSession,
  operation: Operation,
  values: Values,
  params: Record<string, unknown>,
  { fileWriter }: OperationContext,
): Promise<string> {
  const downloadPath = await fileWriter.createTemporaryPath();
  const response = await session.sendRequest(operation, values, { downloadPath });
  const hasProposedName = findHeader(response.headers, 'content-disposition')?.includes('filename');
  const declaredName = hasProposedName
    ? undefined
    : renderText(operation.downloadName ?? '', session.createScope(values));
  const fileName =
    (params.downloadName as string | undefined) ??
    (getFileName(declaredName ?? '') || getProposedFileName(response));
  const path = joinPath(params.downloadDirectory as string, sanitizeFileName(fileName));
  return fileWriter.commitFile(downloadPath, path, params.ifExists as ConflictMode);
}

export async function executeOperation(
  connector: Connector,
  operation: Operation,
  params: Record<string, unknown>,
  context: OperationContext,
): Promise<Value | undefined> {
  const session = await context.integrations.openSession(
    connector,
    Number(params.timeoutSeconds) * 1000,
  );
  const paramValues = await convertParams(session, operation, params, context);
  const values = await runEarlierRequests(session, operation, paramValues);
  return operation.response === 'file'
    ? downloadFile(session, operation, values, params, context)
    : runOperation(session, operation, values);
}
