import { useState, type JSX } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import {
  filterTemplates,
  getTemplateTexts,
  TEMPLATE_CATEGORIES,
  TEMPLATES_BY_CATEGORY,
  type TemplateCategory,
} from '../../templates/template-catalog';
import type { Template } from '../../templates/template-definition';

function TemplateRow({ template }: { template: Template }): JSX.Element {
  const navigation = useAppNavigation();
  const { title, description } = getTemplateTexts(template);
  return (
    <ListRow
      icon={template.icon}
      tileColor={template.color}
      title={title}
      subtitle={description}
      hasChevron
      onPress={() => navigation.navigate('Template', { templateId: template.id })}
    />
  );
}

export function TemplatesScreen(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<TemplateCategory>();
  const sections = (selectedCategory ? [selectedCategory] : TEMPLATE_CATEGORIES)
    .map((category) => ({
      category,
      templates: filterTemplates(TEMPLATES_BY_CATEGORY[category], query),
    }))
    .filter(({ templates }) => templates.length > 0);

  function searchTemplates(text: string): void {
    setQuery(text);
    setSelectedCategory(undefined);
  }

  return (
    <Screen body="fixed" header={<Header title={translate('templates.title')} />}>
      <View>
        <SearchField
          label={translate('templates.search')}
          value={query}
          onChangeText={searchTemplates}
          className="mx-4"
        />
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4 pt-1.5"
        >
          {[undefined, ...TEMPLATE_CATEGORIES].map((category) => (
            <Chip
              key={category ?? 'all'}
              label={translate(`templates.category.${category ?? 'all'}`)}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ScrollView>
      </View>
      <ScreenList
        data={sections}
        keyExtractor={({ category }) => category}
        renderItem={({ item: { category, templates } }) => (
          <View className="gap-2.5">
            <SectionHeading title={translate(`templates.category.${category}`)} />
            <RowGroup>
              {templates.map((template) => (
                <TemplateRow key={template.id} template={template} />
              ))}
            </RowGroup>
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={translate('common.noMatches', { query: query.trim() })}
            message={translate('templates.noMatchesHint')}
            action={{
              label: translate('templates.startEmpty'),
              onPress: () => navigation.navigate('Editor'),
            }}
          />
        }
      />
    </Screen>
  );
}
