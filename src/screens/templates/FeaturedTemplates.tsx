import type { JSX } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import { findTemplate } from '../../templates/template-catalog';
import type { TemplateId } from '../../templates/template-definition';
import { buildTemplateDraft } from '../../templates/template-macro';

const FEATURED_IDS: TemplateId[] = ['meetingMode', 'autoClicker'];

/** The "Start from a template" section of the empty Home. */
export function FeaturedTemplates(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const isStacked = useIsLargeText();
  return (
    <>
      <SectionHeading
        title={translate('templates.start')}
        action={{
          label: translate('templates.seeAll'),
          onPress: () => navigation.navigate('Templates'),
        }}
      />
      <View className={`gap-2.5 ${isStacked ? '' : 'flex-row'}`}>
        {FEATURED_IDS.map((templateId) => {
          const { name, icon, color, graph } = buildTemplateDraft(findTemplate(templateId)!, {});
          return (
            <Card
              key={templateId}
              onPress={() => navigation.navigate('Template', { templateId })}
              className={isStacked ? '' : 'flex-1'}
            >
              <IconTile icon={icon} color={color} size="small" />
              <Text weight="medium" className="mt-2">
                {name}
              </Text>
              <Text variant="caption" color="muted">
                {translate('templates.stepCount', { count: graph.steps.length })}
              </Text>
            </Card>
          );
        })}
      </View>
    </>
  );
}
