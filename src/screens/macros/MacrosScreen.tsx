import { useMemo, useState, type JSX } from 'react';
import { View } from 'react-native';
import { AsyncContent } from '../../components/AsyncContent';
import { EmptyState } from '../../components/EmptyState';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useTranslate } from '../../hooks/useTranslate';
import { filterMacros, type MacroListItem } from '../../library/macro-list';
import { useOpenedDocuments } from '../import/useFileTransfer';
import { TrialNotice } from '../unlock/TrialNotice';
import { isTrialNoticeDue, useLicense } from '../unlock/useLicense';
import { useTriggerOverview } from '../triggers/trigger-hooks';
import { HeaderActions } from './HeaderActions';
import { MacroMenu } from './MacroMenu';
import { MacroRow } from './MacroRow';
import { MacrosEmptyState } from './MacrosEmptyState';
import { RunningBanner } from './RunningBanner';
import { TriggerStatusCard } from './TriggerStatusCard';
import { useMacroList } from './useMacroList';

function MacroList({ macros }: { macros: MacroListItem[] }): JSX.Element {
  const translate = useTranslate();
  const { nowMs, timeZone } = useCurrentTime();
  const [query, setQuery] = useState('');
  const [menuMacro, setMenuMacro] = useState<MacroListItem | null>(null);
  const { data: overview } = useTriggerOverview();
  const hasTriggerStatus =
    overview && query === '' && overview.activeCount + overview.problems.length > 0;
  const hasTrialNotice = isTrialNoticeDue(useLicense()) && query === '';
  const matches = useMemo(() => filterMacros(macros, query), [macros, query]);
  return (
    <>
      <View className="gap-2.5 px-4 pb-1.5">
        <SearchField label={translate('macros.search')} value={query} onChangeText={setQuery} />
        <RunningBanner />
      </View>
      <ScreenList
        data={matches}
        hasFloatingAction
        windowSize={7}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MacroRow macro={item} nowMs={nowMs} timeZone={timeZone} onOpenMenu={setMenuMacro} />
        )}
        ListHeaderComponent={
          hasTrialNotice || hasTriggerStatus ? (
            <View className="gap-2.5">
              {hasTrialNotice && <TrialNotice />}
              {hasTriggerStatus && <TriggerStatusCard {...overview} />}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={translate('common.noMatches', { query: query.trim() })}
            message={translate('macros.noMatchesHint')}
          />
        }
      />
      {menuMacro && <MacroMenu macro={menuMacro} onClose={() => setMenuMacro(null)} />}
    </>
  );
}

export function MacrosScreen(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const macroList = useMacroList();
  const hasMacros = Boolean(macroList.data?.length);
  useOpenedDocuments();
  return (
    <Screen
      body="fixed"
      header={
        <Header
          variant="large"
          title={translate('tabs.macros')}
          actions={<HeaderActions hasMacros={hasMacros} />}
        />
      }
      floatingAction={
        hasMacros ? (
          <FloatingActionButton
            label={translate('macros.new')}
            onPress={() => navigation.navigate('Editor')}
          />
        ) : undefined
      }
    >
      <AsyncContent state={macroList}>
        {(macros) => (hasMacros ? <MacroList macros={macros} /> : <MacrosEmptyState />)}
      </AsyncContent>
    </Screen>
  );
}
