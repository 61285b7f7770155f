import { useCallback } from 'react';
import { useSnackbar } from '../../components/Snackbar';
import { getErrorMessage } from '../../i18n/user-error';

/** Returns a function that shows the failure of a task in a snackbar. */
export function useReportedTask(): (task: Promise<unknown>) => void {
  const showSnackbar = useSnackbar();
  return useCallback(
    (task) => void task.catch((error) => showSnackbar({ message: getErrorMessage(error) })),
    [showSnackbar],
  );
}
