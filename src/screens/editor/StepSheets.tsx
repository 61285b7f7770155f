import { useCallback, type JSX } from 'react';
import { CATEGORY_STYLES } from '../../actions/categories';
import { AsyncContent } from '../../components/AsyncContent';
import { ChoiceSheet, type Choice } from '../../components/ChoiceSheet';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import type { EditorStorage } from '../../editor/editor-storage';
import { buildListModel, listAllowedTargets } from '../../editor/list-rows';
import { getOutletLabel, getStepEntries, type InsertionPoint } from '../../editor/step-entries';
import { listOutermostNodes } from '../../editor/tree-edits';
import { getOwnOutlets } from '../../engine/action-definition';
import { describeStep } from '../../engine/step-sentence';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { formatSentence } from '../../macro/sentence';
import { useEditor, useViewState } from './editor-context';
import { useProblems } from './ProblemsProvider';
import { StepMenu } from './StepMenu';

interface SheetProps {
  stepIds: readonly string[];
  onClose(): void;
}

/** Shows the sheet that the view state names. */
export function StepSheets({ storage }: { storage: EditorStorage }): JSX.Element | null {
  const problems = useProblems();
  const { store, viewStore } = useEditor();
  const sheet = useViewState((state) => state.sheet);
  const entry = getStepEntries(store.getState().document.tree).get(sheet?.stepIds[0] ?? '');
  if (!sheet || !entry) {
    return null;
  }
  const props = { stepIds: sheet.stepIds, onClose: () => viewStore.setState({ sheet: null }) };
  switch (sheet.type) {
    case 'menu':
      return (
        <StepMenu
          entry={entry}
          problems={problems.get(entry.step.id) ?? []}
          onClose={props.onClose}
        />
      );
    case 'move':
      return <MoveSheet {...props} />;
    case 'wrap':
      return <WrapSheet {...props} />;
    case 'copy':
      return <CopySheet {...props} storage={storage} />;
  }
}

function MoveSheet({ stepIds, onClose }: SheetProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { store, viewStore, commands } = useEditor();
  const { tree } = store.getState().document;
  const points = listAllowedTargets(tree, buildListModel(tree, registry).dropTargets, stepIds).map(
    ({ point }) => point,
  );

  function describePoint({ anchorId, branch }: InsertionPoint, index: number): Choice<number> {
    const anchor = getStepEntries(tree).get(anchorId ?? '');
    if (!anchor) {
      return { value: index, label: translate('editor.move.start'), icon: 'arrow-up-to-line' };
    }
    const { step, stepNumber } = anchor;
    const description = formatSentence(describeStep(registry.get(step.actionType), step));
    if (branch === 'none') {
      return {
        value: index,
        label: translate('editor.move.after', { stepNumber }),
        description,
        icon: 'arrow-down',
      };
    }
    const label = translate('editor.move.into', {
      stepNumber,
      block: getOutletLabel(step, branch, registry),
    });
    return { value: index, label, description, icon: 'corner-down-right' };
  }

  return (
    <ChoiceSheet
      isOpen
      onClose={onClose}
      title={translate('editor.move.title')}
      options={points.map(describePoint)}
      onChange={(index) => {
        viewStore.setState({ selectedIds: null });
        commands.moveSteps(stepIds, points[index]!);
      }}
    />
  );
}

function WrapSheet({ stepIds, onClose }: SheetProps): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { viewStore, commands } = useEditor();
  const actions = [...registry.values()];
  // A step that holds only steps of one kind, such as cases, cannot wrap arbitrary ones.
  const parentTypes = new Set(actions.map((action) => action.requiredParent));
  const options = actions
    .filter(
      (action) =>
        getOwnOutlets(action).length > 0 && !action.requiredParent && !parentTypes.has(action.type),
    )
    .sort(
      (first, second) => Number(second.category === 'logic') - Number(first.category === 'logic'),
    )
    .map((action) => ({
      value: action.type,
      label: action.getTexts().title,
      description: action.getTexts().description,
      icon: action.icon,
      tileColor: CATEGORY_STYLES[action.category].color,
    }));
  return (
    <ChoiceSheet
      isOpen
      onClose={onClose}
      title={translate('editor.wrap.title')}
      options={options}
      onChange={(actionType) => {
        viewStore.setState({ selectedIds: null });
        void commands.wrapSteps(stepIds, registry.get(actionType)!);
      }}
    />
  );
}

function CopySheet({
  stepIds,
  onClose,
  storage,
}: SheetProps & { storage: EditorStorage }): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const { macroRepository } = useRuntime();
  const { store, viewStore } = useEditor();
  const { baseMacro, document } = store.getState();
  const summaries = useAsyncData(
    useCallback(() => macroRepository.listSummaries(), [macroRepository]),
  );
  const options = (summaries.data ?? [])
    .filter(({ id }) => id !== baseMacro.id)
    .map(({ id, name, icon, color, stepCount }) => ({
      value: id,
      label: name,
      description: translate('editor.stepCount', { count: stepCount }),
      icon,
      tileColor: color,
    }));

  async function copySteps(macroId: string): Promise<void> {
    try {
      const { name } = await storage.appendNodes(
        macroId,
        listOutermostNodes(document.tree, stepIds),
      );
      viewStore.setState({ selectedIds: null });
      showSnackbar({ message: translate('editor.copy.done', { name }) });
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  const sheetProps = {
    isOpen: !summaries.isLoading,
    onClose,
    title: translate('editor.copy.title'),
  };
  if (options.length > 0) {
    return <ChoiceSheet {...sheetProps} options={options} onChange={copySteps} />;
  }
  return (
    <Sheet {...sheetProps}>
      <AsyncContent state={summaries}>
        {() => <Notice message={translate('editor.copy.noMacros')} />}
      </AsyncContent>
    </Sheet>
  );
}
