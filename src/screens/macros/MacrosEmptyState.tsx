import type { JSX } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile, type IconTileProps } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTranslate } from '../../hooks/useTranslate';
import { useFileTransfer } from '../import/useFileTransfer';
import { FeaturedTemplates } from '../templates/FeaturedTemplates';

interface ExampleStepProps extends IconTileProps {
  label: string;
  className?: string;
}

function ExampleStep({ label, className = '', ...tileProps }: ExampleStepProps): JSX.Element {
  return (
    <View
      className={`flex-row items-center gap-2.5 rounded-card bg-card py-2 pl-2 pr-4 ${className}`}
    >
      <IconTile {...tileProps} size="small" />
      <Text weight="medium" className="shrink" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}

function ExampleMacro(): JSX.Element {
  const translate = useTranslate();
  const connector = <View className="h-3 w-0.5 bg-faint" />;
  return (
    <View aria-hidden className="items-center">
      <ExampleStep
        icon="clock"
        color="amber"
        label={translate('macros.example.trigger')}
        className="mr-12"
      />
      {connector}
      <ExampleStep
        icon="app-window"
        color="blue"
        label={translate('macros.example.open')}
        className="ml-12"
      />
      {connector}
      <ExampleStep
        icon="pointer"
        color="blue"
        label={translate('macros.example.tap')}
        className="mr-5"
      />
    </View>
  );
}

export function MacrosEmptyState(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const isStacked = useIsLargeText();
  const { importFile } = useFileTransfer();
  return (
    <ScrollView contentContainerClassName="grow justify-center gap-2.5 px-4 pb-6 pt-2">
      <ExampleMacro />
      <View className="gap-1.5 px-4 pb-3 pt-3">
        <Text role="heading" variant="headline" className="text-center">
          {translate('macros.empty.title')}
        </Text>
        <Text color="muted" className="text-center">
          {translate('macros.empty.message')}
        </Text>
      </View>
      <Button
        icon="plus"
        label={translate('macros.empty.create')}
        onPress={() => navigation.navigate('Editor')}
      />
      <View className={`gap-2.5 ${isStacked ? '' : 'flex-row'}`}>
        <Button
          variant="card"
          icon="sparkles"
          label={translate('assistant.title')}
          onPress={() => navigation.navigate('Assistant')}
          className={isStacked ? '' : 'flex-1'}
        />
        <Button
          variant="card"
          icon="download"
          label={translate('macros.import')}
          onPress={importFile}
          className={isStacked ? '' : 'flex-1'}
        />
      </View>
      <FeaturedTemplates />
    </ScrollView>
  );
}
