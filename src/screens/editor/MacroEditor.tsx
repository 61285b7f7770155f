import { useEffect, useState, type JSX } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSnackbar } from '../../components/Snackbar';
import type { EditorStorage } from '../../editor/editor-storage';
import { hasUnsavedChanges } from '../../editor/editor-store';
import type { CheckEnvironment } from '../../editor/step-problems';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { CanvasView } from './canvas/CanvasView';
import { useEditor, useEditorState, useViewState } from './editor-context';
import { EditorConsentNotice } from './EditorConsentNotice';
import { EditorHeader } from './EditorHeader';
import { EditorToolbar } from './EditorToolbar';
import { StepList } from './list/StepList';
import { MacroDetailsSheet } from './MacroDetailsSheet';
import { RunProgress } from './RunProgress';
import { SelectionHeader, SelectionToolbar } from './SelectionBars';
import { StepSheets } from './StepSheets';
import { SaveMacroContext } from './TriggerEntryPoints';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { useMacroSaving } from './useMacroSaving';

const VIEW_NAMES = ['steps', 'canvas'] as const;

export interface MacroEditorProps {
  storage: EditorStorage;
  initialEnvironment: CheckEnvironment;
  /** The step whose form the route asks for. */
  requestedStepId?: string;
}

export function MacroEditor({
  storage,
  initialEnvironment,
  requestedStepId,
}: MacroEditorProps): JSX.Element {
  const { store, commands } = useEditor();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [viewName, setViewName] = useState<(typeof VIEW_NAMES)[number]>('steps');
  const [isEditingDetails, setIsEditingDetails] = useState(false);
  const [openedDocument] = useState(() => store.getState().document);
  const [hasDraft] = useState(() => hasUnsavedChanges(store.getState()));
  const isDraftShown = useEditorState(
    (state) => hasDraft && state.document === openedDocument && hasUnsavedChanges(state),
  );
  const isSelecting = useViewState((state) => state.selectedIds !== null);
  const { saveMacro, resolveNaming } = useMacroSaving(storage, initialEnvironment);

  useEffect(() => {
    if (requestedStepId !== undefined) {
      navigation.setParams({ stepId: undefined });
      void commands.editStep(requestedStepId).then(() => commands.revealStep(requestedStepId));
    }
  }, [requestedStepId, commands, navigation]);

  async function handleSave(): Promise<void> {
    if (await saveMacro()) {
      showSnackbar({ message: translate('editor.saved') });
    }
  }

  return (
    <SaveMacroContext value={saveMacro}>
      <Screen
        body="fullWidth"
        header={
          isSelecting ? (
            <SelectionHeader />
          ) : (
            <EditorHeader onTitlePress={() => setIsEditingDetails(true)} onSave={handleSave} />
          )
        }
        footer={isSelecting ? <SelectionToolbar /> : <EditorToolbar saveMacro={saveMacro} />}
        floatingAction={<RunProgress />}
      >
        <View className="w-full max-w-content gap-2 self-center px-4 pb-2">
          {!isSelecting && (
            <SegmentedControl
              label={translate('editor.view')}
              options={VIEW_NAMES.map((value) => ({
                value,
                label: translate(`editor.view.${value}`),
              }))}
              value={viewName}
              onChange={setViewName}
            />
          )}
          <EditorConsentNotice />
          {isDraftShown && (
            <Notice
              message={translate('editor.draft.restored')}
              action={{ label: translate('common.discard'), onPress: store.getState().undo }}
            />
          )}
        </View>
        {viewName === 'canvas' && !isSelecting ? <CanvasView /> : <StepList />}
        <UnsavedChangesGuard storage={storage} />
        <StepSheets storage={storage} />
        {(isEditingDetails || resolveNaming) && (
          <MacroDetailsSheet
            isSaving={resolveNaming !== null}
            onClose={(isApplied) => {
              setIsEditingDetails(false);
              resolveNaming?.(isApplied);
            }}
          />
        )}
      </Screen>
    </SaveMacroContext>
  );
}
