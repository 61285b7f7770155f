import { groupBy } from 'es-toolkit';
import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { getGroupTitle } from '../../actions/group-title';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { GroupedRow } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeading } from '../../components/SectionHeading';
import { StepTile } from '../../components/StepTile';
import type { ActionDefinition } from '../../engine/action-definition';
import { useTranslate } from '../../hooks/useTranslate';
import type { RouteProps } from '../../navigation/route-types';
import { ChipRow } from '../step-form/controls/ChipRow';
import { ActionRow } from './ActionRow';
import { useVisibleActions } from './useVisibleActions';

/** With more groups than this, as for connectors, the screen lists the groups first. */
const MAX_INLINE_GROUP_COUNT = 12;

interface ActionGroup {
  name: string;
  title: string;
  actions: ActionDefinition[];
}

export function ActionCategoryScreen({
  route,
  navigation,
}: RouteProps<'ActionCategory'>): JSX.Element {
  const translate = useTranslate();
  const { sessionId, category, group } = route.params;
  const visibleActions = useVisibleActions();
  const categoryActions = [...visibleActions.values()].filter(
    (action) => action.category === category && (group ?? action.group) === action.group,
  );
  const groups = Object.entries(groupBy(categoryActions, (action) => action.group)).map(
    ([name, actions]): ActionGroup => ({
      name,
      title: getGroupTitle({ category, group: name }),
      actions,
    }),
  );
  const count = categoryActions.length;
  const title = group ? getGroupTitle({ category, group }) : translate(`category.${category}`);

  return (
    <Screen
      body="fixed"
      header={<Header title={title} subtitle={translate('picker.actionCount', { count })} />}
    >
      {groups.length > MAX_INLINE_GROUP_COUNT ? (
        <GroupList
          groups={groups}
          onSelect={(name) =>
            navigation.push('ActionCategory', { sessionId, category, group: name })
          }
        />
      ) : (
        <GroupedActionList groups={groups} sessionId={sessionId} />
      )}
    </Screen>
  );
}

function GroupList({
  groups,
  onSelect,
}: {
  groups: ActionGroup[];
  onSelect(name: string): void;
}): JSX.Element {
  const translate = useTranslate();
  const sortedGroups = [...groups].sort((left, right) =>
    left.title.toLowerCase() < right.title.toLowerCase() ? -1 : 1,
  );
  return (
    <ScreenList
      gap={0}
      data={sortedGroups}
      initialNumToRender={16}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name, title, actions }, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === groups.length - 1}>
          <ListRow
            leading={<StepTile actionType={actions[0]?.type ?? ''} />}
            title={title}
            value={translate('picker.actionCount', { count: actions.length })}
            hasChevron
            onPress={() => onSelect(name)}
          />
        </GroupedRow>
      )}
    />
  );
}

function GroupedActionList({
  groups,
  sessionId,
}: {
  groups: ActionGroup[];
  sessionId: number;
}): JSX.Element {
  const translate = useTranslate();
  const [selectedName, setSelectedName] = useState<string>();
  const selectedGroup = groups.find(({ name }) => name === selectedName);
  const allLabel = translate('picker.allGroups');
  const rows = (selectedGroup ? [selectedGroup] : groups).flatMap(({ title, actions }) =>
    actions.map((action, index) => ({
      action,
      title,
      isFirst: index === 0,
      isLast: index === actions.length - 1,
    })),
  );
  return (
    <>
      {groups.length > 1 && (
        <View className="pb-1.5 pl-4">
          <ChipRow
            labels={[allLabel, ...groups.map(({ title }) => title)]}
            selectedLabel={selectedGroup?.title ?? allLabel}
            onSelect={(_label, index) => setSelectedName(groups[index - 1]?.name)}
          />
        </View>
      )}
      <ScreenList
        key={selectedName}
        gap={0}
        data={rows}
        initialNumToRender={12}
        keyExtractor={({ action }) => action.type}
        renderItem={({ item: { action, title, isFirst, isLast } }) => (
          <View className={isLast ? 'pb-2.5' : ''}>
            {isFirst && groups.length > 1 && <SectionHeading title={title} className="mb-2.5" />}
            <GroupedRow isFirst={isFirst} isLast={isLast}>
              <ActionRow action={action} sessionId={sessionId} />
            </GroupedRow>
          </View>
        )}
      />
    </>
  );
}
