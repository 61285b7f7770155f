import { Fragment, type JSX } from 'react';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { RouteProps } from '../../navigation/route-types';
import { TRIGGER_GROUPS } from '../../triggers/trigger-registry';

const GROUP_NAMES = Object.keys(TRIGGER_GROUPS) as (keyof typeof TRIGGER_GROUPS)[];

export function TriggerPickerScreen({ route }: RouteProps<'TriggerPicker'>): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { createId } = useRuntime();

  function openForm(type: string): void {
    const trigger = {
      id: createId(),
      macroId: route.params.macroId,
      type,
      config: {},
      enabled: true,
      lastFiredAt: null,
    };
    navigation.navigate('TriggerForm', { trigger, isNew: true });
  }

  return (
    <Screen
      header={
        <Header title={translate('triggers.add')} subtitle={translate('triggers.pickerSubtitle')} />
      }
    >
      {GROUP_NAMES.map((groupName) => (
        <Fragment key={groupName}>
          <SectionHeading title={translate(`triggers.group.${groupName}`)} />
          <RowGroup>
            {TRIGGER_GROUPS[groupName].map(({ type, icon, color, getTexts }) => (
              <ListRow
                key={type}
                icon={icon}
                tileColor={color}
                title={getTexts().title}
                subtitle={getTexts().description}
                hasChevron
                onPress={() => openForm(type)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
