import { useCallback } from 'react';
import { showBanner } from '../components/Banner';
import { translate } from '../i18n/i18n';
import { getErrorMessage } from '../i18n/user-error';

export type CommandRunner = (command: () => Promise<unknown>) => void;

/** Returns a function that starts a button's asynchronous work and shows a failure in a banner. */
export function useCommandRunner(): CommandRunner {
  return useCallback((command) => {
    command().catch((error: unknown) =>
      showBanner({
        tone: 'danger',
        title: translate('macros.commandFailed'),
        message: getErrorMessage(error),
      }),
    );
  }, []);
}
