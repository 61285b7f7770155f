import type { JSX } from 'react';
import { useStore } from 'zustand';
import { useConfirm } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/Switch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { BackendOrderList } from '../setup/BackendOrderList';
import { SettingsSection, type SectionProps } from './SettingsSection';
import { useSetting } from './useSetting';

function RootOptInRow(): JSX.Element {
  const translate = useTranslate();
  const confirm = useConfirm();
  const rootState = useStore(useRuntime().shell.status, (status) => status.rootState);
  const [rootOptIn, setRootOptIn] = useSetting('rootOptIn');

  async function confirmOptIn(): Promise<void> {
    setRootOptIn(
      await confirm({
        title: translate('settings.root.confirmTitle'),
        message: translate('settings.root.confirmMessage'),
        confirmLabel: translate('settings.root.title'),
      }),
    );
  }

  return (
    <SwitchRow
      title={translate('settings.root.title')}
      subtitle={translate(`settings.root.${rootState}`)}
      value={rootOptIn}
      onChange={(isOn) => (isOn ? void confirmOptIn() : setRootOptIn(false))}
    />
  );
}

export function ScreenControlSection(props: SectionProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const [backendOrder] = useSetting('backendOrder');
  return (
    <SettingsSection
      {...props}
      icon="pointer"
      color="blue"
      title={translate('settings.screenControl')}
      summary={backendOrder.map((name) => translate(`logs.backend.${name}`)).join(', ')}
    >
      <ListRow
        title={translate('settings.setup')}
        subtitle={translate('settings.setupHint')}
        hasChevron
        onPress={() => navigation.navigate('Setup')}
      />
      <BackendOrderList />
      <RootOptInRow />
    </SettingsSection>
  );
}
