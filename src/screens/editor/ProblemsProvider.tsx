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
import { useShallow } from 'zustand/react/shallow';
import {
  listRequiredPermissions,
  loadCheckEnvironment,
  subscribeToEnvironment,
} from '../../editor/check-environment';
import {
  findProblems,
  type CheckEnvironment,
  type OwnProblemsCache,
  type ProblemsByStepId,
} from '../../editor/step-problems';
import type { ActionRegistry } from '../../engine/action-definition';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { StepTree } from '../../macro/step-tree';
import { logWarning } from '../../runtime/run-alerts';
import { useEditorState, useViewState } from './editor-context';

type ProblemFinder = (tree: StepTree) => ProblemsByStepId;

const NO_PROBLEMS: ProblemsByStepId = new Map();

// The context holds a function, because a new context value makes React visit the whole editor.
const ProblemFinderContext = createContext<ProblemFinder>(() => NO_PROBLEMS);

export function useProblems(): ProblemsByStepId {
  const findTreeProblems = useContext(ProblemFinderContext);
  return useEditorState((state) => findTreeProblems(state.document.tree));
}

function createProblemFinder(
  registry: ActionRegistry,
  environment: CheckEnvironment,
): ProblemFinder {
  const problemsByTree = new WeakMap<StepTree, ProblemsByStepId>();
  const cache: OwnProblemsCache = new WeakMap();
  return (tree) => {
    const problems = problemsByTree.get(tree) ?? findProblems(tree, registry, environment, cache);
    problemsByTree.set(tree, problems);
    return problems;
  };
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
  const translate = useTranslate();
  const recheckCount = useViewState((state) => state.recheckCount);
  const [environment, setEnvironment] = useState(initialEnvironment);
  const permissions = useEditorState(
    useShallow((state) => listRequiredPermissions(state.document.tree, runtime.registry)),
  );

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
  }, [runtime, permissions, isFocused, recheckCount]);

  const findTreeProblems = useMemo(
    () => createProblemFinder(runtime.registry, environment),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The messages depend on the language.
    [runtime, environment, translate],
  );
  return <ProblemFinderContext value={findTreeProblems}>{children}</ProblemFinderContext>;
}
