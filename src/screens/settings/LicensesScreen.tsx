import { useState, type JSX } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { GroupedRow } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';
import about from './about.json';

type PackageNotice = (typeof about.packages)[number];

export function LicensesScreen(): JSX.Element {
  const translate = useTranslate();
  const [query, setQuery] = useState('');
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);
  const notices = about.packages.filter(({ name }) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );
  return (
    <Screen body="fixed" header={<Header title={translate('settings.licenses')} />}>
      <SearchField
        label={translate('common.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1.5"
      />
      <ScreenList
        data={notices}
        gap={0}
        initialNumToRender={16}
        keyExtractor={({ name }) => name}
        ListEmptyComponent={
          <EmptyState icon="search-x" title={translate('common.noMatches', { query })} />
        }
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === notices.length - 1}>
            <ListRow
              title={item.name}
              value={item.license}
              hasChevron
              onPress={() => setOpenNotice(item)}
            />
          </GroupedRow>
        )}
      />
      {openNotice && (
        <Sheet
          isOpen
          onClose={() => setOpenNotice(null)}
          title={openNotice.name}
          subtitle={openNotice.license}
        >
          <Text variant="caption" selectable>
            {openNotice.paragraphIndexes.map((index) => about.paragraphs[index]).join('\n\n') ||
              translate('settings.noLicenseText', { license: openNotice.license })}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}
