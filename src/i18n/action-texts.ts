import { i18n } from './i18n';
import type { actionTexts } from './locales/en';

/** An action type that has texts in an English `actions-*.json` file. */
export type ActionTextKey = keyof typeof actionTexts;

export interface ActionTexts {
  title: string;
  description: string;
  /** Space-separated words that users search for. */
  keywords: string;
  /** `{paramName}` marks where a parameter's value goes. */
  sentence: string;
  sentenceVariants?: Record<string, string>;
  /** Replaces the sentence in a dry run's log entry. */
  simulation?: string;
  /** Labels, by parameter name. */
  params?: Record<string, string>;
  hints?: Record<string, string>;
  /** Labels of choices, by parameter name and then by option. */
  options?: Record<string, Record<string, string>>;
  /** Headings of nested blocks, where "Then", "Otherwise" and "Repeat" do not fit. */
  outlets?: Record<string, string>;
}

export function getActionTexts(key: ActionTextKey): ActionTexts {
  return i18n.getResource(i18n.language, 'actions', key) ?? i18n.getResource('en', 'actions', key);
}
