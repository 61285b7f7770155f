import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import { createStore, useStore } from 'zustand';
import {
  listRequiredPermissions,
  loadCheckEnvironment,
  subscribeToEnvironment,
} from '../../editor/check-environment';
import {
  findProblems,
  type CheckEnvironment,
  type ProblemsByStepId,
  type StepProblem,
} from '../../editor/step-problems';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { logWarning } from '../../runtime/run-alerts';
import { useEditorState, useViewState } from './editor-context';

// The context holds a store, so that only the rows whose problems change render again.
const ProblemsContext = createContext(createStore<ProblemsByStepId>(() => new Map()));

export function useProblems(): ProblemsByStepId {
  return useStore(useContext(ProblemsContext));
}

export function useStepProblems(stepId: string): StepProblem[] | undefined {
  return useStore(useContext(ProblemsContext), (problems) => problems.get(stepId));
}

export interface ProblemsProviderProps {
  initialEnvironment: CheckEnvironment;
  children: ReactNode;
}

/** Checks the steps once an edit is on the screen, and again when the phone's state may have changed. */
export function ProblemsProvider({
  initialEnvironment,
  children,
}: ProblemsProviderProps): JSX.Element {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const translate = useTranslate();
  const recheckCount = useViewState((state) => state.recheckCount);
  const [environment, setEnvironment] = useState(initialEnvironment);
  const tree = useDeferredValue(useEditorState((state) => state.document.tree));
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
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The messages depend on the language.
    [tree, runtime, environment, translate],
  );
  const [store] = useState(() => createStore(() => problems));
  useEffect(() => store.setState(problems, true), [store, problems]);
  return <ProblemsContext value={store}>{children}</ProblemsContext>;
}
