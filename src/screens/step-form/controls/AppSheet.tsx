import { useCallback, useState, type JSX } from 'react';
import { FlatList, Image } from 'react-native';
import { AsyncContent } from '../../../components/AsyncContent';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useAsyncData, type AsyncData } from '../../../hooks/useAsyncData';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { i18n } from '../../../i18n/i18n';
import type { InstalledApp } from '../../../platform/automation';

export function useInstalledApps(): AsyncData<InstalledApp[]> {
  const { apps } = useRuntime().platform;
  return useAsyncData(
    useCallback(async () => {
      const collator = new Intl.Collator(i18n.language);
      return [...(await apps.listApps())].sort((left, right) =>
        collator.compare(left.label, right.label),
      );
    }, [apps]),
  );
}

export function AppIcon({ packageName }: { packageName: string }): JSX.Element {
  const { apps } = useRuntime().platform;
  const { data: uri } = useAsyncData(
    useCallback(() => apps.getIconUri(packageName), [apps, packageName]),
  );
  return uri ? (
    <Image aria-hidden source={{ uri }} style={{ width: 34, height: 34 }} />
  ) : (
    <IconTile icon="app-window" color="slate" />
  );
}

export interface AppSheetProps {
  appsState: AsyncData<InstalledApp[]>;
  selectedPackageName?: string;
  /** Receives text when the user names an app that is not in the list. */
  onSelect(app: { packageName: string; label: string } | string): void;
  onClose(): void;
}

/** A searchable list of the installed apps. It is open while it is mounted. */
export function AppSheet({
  appsState,
  selectedPackageName,
  onSelect,
  onClose,
}: AppSheetProps): JSX.Element {
  const translate = useTranslate();
  const [query, setQuery] = useState('');
  const name = query.trim();

  function selectApp(app: Parameters<AppSheetProps['onSelect']>[0]): void {
    onClose();
    onSelect(app);
  }

  function renderApp({ packageName, label }: InstalledApp): JSX.Element {
    const isSelected = packageName === selectedPackageName;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<AppIcon packageName={packageName} />}
        title={label}
        titleColor={isSelected ? 'link' : 'text'}
        subtitle={packageName}
        trailing={isSelected && <Icon name="check" color="link" />}
        onPress={() => selectApp({ packageName, label })}
      />
    );
  }

  return (
    <Sheet isOpen body="fixed" title={translate('screenControl.chooseApp')} onClose={onClose}>
      <SearchField
        label={translate('screenControl.searchApps')}
        value={query}
        onChangeText={setQuery}
        surface="card"
        className="mx-4 mb-1"
      />
      <AsyncContent state={appsState}>
        {(apps) => (
          <FlatList
            data={apps.filter(({ label, packageName }) =>
              `${label} ${packageName}`.toLowerCase().includes(name.toLowerCase()),
            )}
            keyExtractor={({ packageName }) => packageName}
            renderItem={({ item }) => renderApp(item)}
            initialNumToRender={14}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={
              name === '' ? null : (
                <ListRow
                  icon="pencil"
                  title={translate('screenControl.useTypedApp', { name })}
                  subtitle={translate('screenControl.useTypedAppHint')}
                  onPress={() => selectApp(name)}
                />
              )
            }
          />
        )}
      </AsyncContent>
    </Sheet>
  );
}
