import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n, translate } from '../i18n/i18n';
import type { Translate } from '../i18n/translation-key';

/** Returns a translate function whose identity changes with the language. */
export function useTranslate(): Translate {
  const { t } = useTranslation(undefined, { i18n });
  // eslint-disable-next-line react-hooks/exhaustive-deps -- t changes when the language does.
  return useCallback<Translate>((key, values) => translate(key, values), [t]);
}
