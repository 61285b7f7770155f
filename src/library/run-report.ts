import { difference } from 'es-toolkit';
import type { ActionRegistry } from '../engine/action-definition';
import { MASK, Redactor } from '../engine/redactor';
import { formatDuration, formatTime } from '../i18n/format';
import { translate } from '../i18n/i18n';
import { buildFileName } from '../macro/file-format/file-name';
import {
  isPasswordLabel,
  isSecretName,
  REMOVED_SECRET,
  removeSecretsFromText,
} from '../macro/file-format/secret-patterns';
import { LIMITS } from '../macro/limits';
import type { Macro } from '../macro/macro';
import type { RunStepLog, StepSummary } from '../macro/run';
import { formatSentence } from '../macro/sentence';
import { formatDateTime } from '../macro/values/date-time';
import type { TextFile } from '../platform/library';
import type { CoreServices } from '../runtime/core-services';
import { listStrings } from './param-traversal';
import { describeOutcome, formatRunDuration, getCauseLabel } from './run-description';
import type { RunDetail } from './run-detail';
import { removeSecretsFromMacro } from './secret-removal';

/** The engine has masked keystore secrets. This masks the ones that were typed into steps. */
function createLiteralRedactor(registry: ActionRegistry, macros: Macro[]): Redactor {
  const redactor = new Redactor();
  const listTexts = ({ graph }: Macro): string[] =>
    graph.steps.flatMap(({ params }) => Object.values(params).flatMap(listStrings));
  for (const macro of macros) {
    const safeMacro = removeSecretsFromMacro(registry, { ...macro, triggers: [] });
    difference(listTexts(macro), listTexts(safeMacro)).forEach((literal) =>
      redactor.registerSecret(literal),
    );
  }
  return redactor;
}

/** Also covers a step that has been edited since, whose literal the macro no longer holds. */
function mentionsCredential({ sentence }: StepSummary): boolean {
  return sentence.some(({ type, text }) =>
    type === 'variable' ? isSecretName(text) : isPasswordLabel(text),
  );
}

function formatStep(step: StepSummary): string {
  const isMasked = mentionsCredential(step);
  const parts = step.sentence.map((part) =>
    isMasked && part.type === 'value' ? { ...part, text: MASK } : part,
  );
  return `${step.stepNumber}. ${formatSentence(parts)}`;
}

function formatEntry(entry: RunStepLog, timeZone: string): string[] {
  const time = formatTime(entry.startedAtMs, { timeZone, precision: 'milliseconds' });
  const indent = '  '.repeat(entry.depth);
  const result = translate(`logs.result.${entry.result}`);
  const details = [
    ...(entry.message && !mentionsCredential(entry.step) ? entry.message.split('\n') : []),
    ...entry.changes.map(({ name, preview }) => `${name} = ${isSecretName(name) ? MASK : preview}`),
  ];
  return [
    `${time}  ${indent}${formatStep(entry.step)} [${result}, ${formatDuration(entry.durationMs)}]`,
    ...details.map((detail) => `${' '.repeat(time.length + 5)}${indent}${detail}`),
  ];
}

/** Writes a run's log as plain text, without secrets and without the trigger's data. */
export async function buildRunReport(
  { platform: { clock }, registry, macroRepository }: CoreServices,
  { run, macroName, log }: RunDetail,
): Promise<TextFile> {
  const timeZone = clock.getTimeZone();
  const startedAt = formatDateTime(Date.parse(run.startedAt), timeZone);
  const macroIds = new Set(log.entries.map(({ step }) => step.macroId));
  const macros = await Promise.all([...macroIds].map((id) => macroRepository.findMacro(id)));
  const redactor = createLiteralRedactor(
    registry,
    macros.filter((macro) => macro !== null),
  );
  const lines = [
    macroName,
    `${startedAt} · ${translate(`logs.mode.${run.mode}`)}`,
    [describeOutcome(run), run.message].filter(Boolean).join(': '),
    `${translate('logs.cause')}: ${run.causeDetail || getCauseLabel(run.cause)}`,
    `${translate('logs.backend')}: ${translate(`logs.backend.${run.backend}`)}`,
    `${translate('logs.duration')}: ${formatRunDuration(run, clock.getEpochMs())}`,
    '',
    ...log.entries.flatMap((entry, index) => [
      ...(index === LIMITS.firstLogEntryCount && log.omittedCount > 0
        ? [translate('logs.omitted', { count: log.omittedCount })]
        : []),
      ...formatEntry(entry, timeZone),
    ]),
  ];
  const safeLines = lines.map((line) =>
    removeSecretsFromText(redactor.redactText(line)).replaceAll(REMOVED_SECRET, MASK),
  );
  return {
    fileName: buildFileName(`${startedAt.slice(0, 19).replace('T', ' ')} ${macroName}`, '.txt'),
    mimeType: 'text/plain',
    text: `${safeLines.join('\n')}\n`,
  };
}
