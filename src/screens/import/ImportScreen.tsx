import { useCallback, useState, type JSX } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/Snackbar';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import type { ImportPlan } from '../../library/macro-import';
import type { Macro } from '../../macro/macro';
import type { RouteProps } from '../../navigation/route-types';
import { MacroReview } from './MacroReview';
import { StepsSheet } from './StepsSheet';
import { useFileTransfer } from './useFileTransfer';

function GlobalsReview({ plan }: { plan: ImportPlan }): JSX.Element | null {
  const translate = useTranslate();
  const groups = [
    { key: 'import.globals.new' as const, names: plan.newGlobals.map(({ name }) => name) },
    { key: 'import.globals.kept' as const, names: plan.keptGlobalNames },
  ].filter(({ names }) => names.length > 0);
  return groups.length === 0 ? null : (
    <>
      <SectionHeading title={translate('import.globals.title')} className="mb-2" />
      <RowGroup>
        {groups.map(({ key, names }) => (
          <ListRow key={key} icon="braces" title={translate(key)} subtitle={names.join(', ')} />
        ))}
      </RowGroup>
    </>
  );
}

function ImportButton({ plan, onDone }: { plan: ImportPlan; onDone: () => void }): JSX.Element {
  const translate = useTranslate();
  const { library } = useRuntime();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const [isImporting, setIsImporting] = useState(false);
  const values = { count: plan.macros.length, name: plan.macros[0]?.macro.name ?? '' };
  const hasMacros = values.count > 0;

  async function importPlan(): Promise<void> {
    setIsImporting(true);
    await library.applyImport(plan).finally(() => setIsImporting(false));
    onDone();
    showSnackbar({ message: translate(hasMacros ? 'import.done' : 'import.doneGlobals', values) });
  }

  return (
    <Button
      icon="download"
      label={translate(hasMacros ? 'import.confirm' : 'import.confirmGlobals', values)}
      isBusy={isImporting}
      onPress={() => runCommand(importPlan)}
      className="flex-1"
    />
  );
}

export function ImportScreen({ navigation, route: { params } }: RouteProps<'Import'>): JSX.Element {
  const translate = useTranslate();
  const { library } = useRuntime();
  const { importFile } = useFileTransfer();
  const [openMacro, setOpenMacro] = useState<Macro | null>(null);
  const {
    data: plan,
    error,
    isLoading,
  } = useAsyncData(
    useCallback(
      async () =>
        library.planImport(
          'uri' in params ? await library.readImportDocument(params.uri) : params.text,
        ),
      [library, params],
    ),
  );
  const header = <Header variant="close" title={translate('import.title')} />;

  if (error) {
    return (
      <Screen body="fixed" header={header}>
        <EmptyState
          icon="file-x"
          tone="danger"
          title={translate('import.refused')}
          message={translate('import.refusedMessage', { message: getErrorMessage(error) })}
          action={{ label: translate('import.chooseAnother'), onPress: importFile }}
        />
      </Screen>
    );
  }
  if (isLoading || !plan) {
    return (
      <Screen body="fixed" header={header}>
        <LoadingState message={translate('import.reading')} onCancel={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen
      body="fixed"
      header={header}
      footer={
        <ImportButton plan={plan} onDone={() => navigation.popTo('Tabs', { screen: 'Macros' })} />
      }
    >
      <ScreenList
        data={plan.macros}
        keyExtractor={({ macro }) => macro.id}
        renderItem={({ item }) => (
          <MacroReview {...item} onShowSteps={() => setOpenMacro(item.macro)} />
        )}
        ListHeaderComponent={
          <Notice tone="info" icon="shield-check" message={translate('import.arrivesOff')} />
        }
        ListFooterComponent={<GlobalsReview plan={plan} />}
      />
      {openMacro && <StepsSheet macro={openMacro} onClose={() => setOpenMacro(null)} />}
    </Screen>
  );
}
