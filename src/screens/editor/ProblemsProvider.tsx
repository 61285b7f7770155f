import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import {
  listRequiredPermissions,
  loadCheckEnvironment,
  subscribeToEnvironment,
} from '../../editor/check-environment';
import {
  findProblems,
  type CheckEnvironment,
  type ProblemsByStepId,
} from '../../editor/step-problems';
import { useRuntime } from '../../hooks/useRuntime';
import { logWarning } from '../../runtime/run-alerts';
import { useEditorState, useViewState } from './editor-context';

const ProblemsContext = createContext<ProblemsByStepId>(new Map());

export function useProblems(): ProblemsByStepId {
  return useContext(ProblemsContext);
}

export interface ProblemsProviderProps {
  initialEnvironment: CheckEnvironment;
  children: ReactNode;
}

/** Checks the steps after each edit, and again when the phone's state may have changed. */
export function ProblemsProvider({
  initialEnvironment,
  children,
}: ProblemsProviderProps): JSX.Element {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const tree = useEditorState((state) => state.document.tree);
  const recheckCount = useViewState((state) => state.recheckCount);
  const [environment, setEnvironment] = useState(initialEnvironment);
  const permissions = useMemo(
    () => listRequiredPermissions(tree, runtime.registry),
    [tree, runtime],
  );
  const permissionsKey = permissions.join();

  useEffect(() => {
    let isCurrent = true;
    function reloadEnvironment(): void {
      loadCheckEnvironment(runtime, permissions).then(
        (loaded) => isCurrent && setEnvironment(loaded),
        logWarning,
      );
    }
    reloadEnvironment();
    const unsubscribe = subscribeToEnvironment(runtime, reloadEnvironment);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- permissionsKey stands for permissions.
  }, [runtime, permissionsKey, isFocused, recheckCount]);

  const problems = useMemo(
    () => findProblems(tree, runtime.registry, environment),
    [tree, runtime, environment],
  );
  return <ProblemsContext value={problems}>{children}</ProblemsContext>;
}
