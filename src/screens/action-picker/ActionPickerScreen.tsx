import { useEffect, useState, type JSX } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { GroupedRow, RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import type { ActionRegistry } from '../../engine/action-definition';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { RouteProps } from '../../navigation/route-types';
import { useStepEditingSession } from '../step-form/useStepEditingSession';
import { listSuggestedActions } from './action-suggestions';
import { ActionRow } from './ActionRow';
import { CategoryGrid } from './CategoryGrid';
import { useActionSearch } from './useActionSearch';
import { useVisibleActions } from './useVisibleActions';

export function ActionPickerScreen({ route }: RouteProps<'ActionPicker'>): JSX.Element {
  const translate = useTranslate();
  const { sessionId } = route.params;
  const session = useStepEditingSession(sessionId);
  const actions = useVisibleActions();
  const [query, setQuery] = useState('');
  const matches = useActionSearch(query, actions);
  useEffect(() => () => session?.finish(null), [session]);

  return (
    <Screen body="fixed" header={<Header variant="close" title={translate('picker.title')} />}>
      <SearchField
        label={translate('picker.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1.5"
      />
      {query.trim() === '' ? (
        <PickerOverview
          sessionId={sessionId}
          actions={actions}
          previousActionType={session?.context.previousActionType}
        />
      ) : (
        <ScreenList
          key={query}
          gap={0}
          data={matches}
          keyExtractor={({ type }) => type}
          keyboardDismissMode="on-drag"
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
              <ActionRow action={item} sessionId={sessionId} isConnectorShown />
            </GroupedRow>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search-x"
              title={translate('common.noMatches', { query: query.trim() })}
              message={translate('picker.noMatchesMessage')}
              action={{
                label: translate('picker.browseCategories'),
                variant: 'soft',
                onPress: () => setQuery(''),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}

interface PickerOverviewProps {
  sessionId: number;
  actions: ActionRegistry;
  previousActionType: string | undefined;
}

function PickerOverview({
  sessionId,
  actions,
  previousActionType = '',
}: PickerOverviewProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const recentTypes = useStore(useRuntime().settings, (settings) => settings.recentActionTypes);
  const recentActions = recentTypes.flatMap((type) => actions.get(type) ?? []);
  const previousAction = actions.get(previousActionType);
  const suggestedActions = listSuggestedActions(previousAction, actions);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-2.5 px-4 pb-6 pt-1">
        {suggestedActions.length > 0 && (
          <>
            <SectionHeading
              title={
                previousAction
                  ? translate('picker.suggestedAfter', { title: previousAction.getTexts().title })
                  : translate('picker.suggested')
              }
            />
            <RowGroup>
              {suggestedActions.map((action) => (
                <ActionRow
                  key={action.type}
                  action={action}
                  sessionId={sessionId}
                  isConnectorShown
                />
              ))}
            </RowGroup>
          </>
        )}
        {recentActions.length > 0 && (
          <View className="-mb-2 gap-1">
            <SectionHeading title={translate('picker.recent')} />
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              className="-mx-4"
              contentContainerClassName="gap-2 px-4"
            >
              {recentActions.map(({ type, icon, getTexts }) => (
                <Chip
                  key={type}
                  icon={icon}
                  label={getTexts().title}
                  onPress={() => navigation.navigate('StepForm', { sessionId, actionType: type })}
                />
              ))}
            </ScrollView>
          </View>
        )}
        <SectionHeading title={translate('picker.categories')} />
        <CategoryGrid
          actions={actions}
          onSelect={(category) => navigation.navigate('ActionCategory', { sessionId, category })}
        />
      </View>
    </ScrollView>
  );
}
