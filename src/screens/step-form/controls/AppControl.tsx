import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { FieldBox } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useTranslate } from '../../../hooks/useTranslate';
import { convertToText } from '../../../macro/values/conversion';
import { isValueObject } from '../../../macro/values/value';
import { AppIcon, AppSheet, useInstalledApps } from './AppSheet';
import { FixedOrVariableField } from './ControlField';
import type { ParamControlProps } from './param-control';

export function AppControl(control: ParamControlProps): JSX.Element {
  const translate = useTranslate();
  const appsState = useInstalledApps();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value = '', onChange } = control;
  const identifier = convertToText(isValueObject(value) ? (value.packageName ?? '') : value);
  const storedLabel = convertToText(isValueObject(value) ? (value.label ?? '') : '') || identifier;
  const app = appsState.data?.find(
    (candidate) =>
      candidate.packageName === identifier ||
      candidate.label.toLowerCase() === identifier.toLowerCase(),
  );
  const isMissing = appsState.data !== undefined && identifier !== '' && !app;
  const title = app?.label ?? (storedLabel || translate('screenControl.chooseApp'));
  return (
    <FixedOrVariableField control={control}>
      <FieldBox isInvalid={Boolean(control.error)} className="overflow-hidden">
        <View className="flex-1">
          <ListRow
            leading={
              app ? (
                <AppIcon packageName={app.packageName} />
              ) : (
                <Icon name="layout-grid" color="muted" />
              )
            }
            title={title}
            titleColor={identifier === '' ? 'link' : 'text'}
            subtitle={isMissing ? translate('screenControl.appMissing') : undefined}
            accessibilityLabel={`${label}, ${title}`}
            hasChevron
            onPress={() => setIsOpen(true)}
          />
        </View>
      </FieldBox>
      {isOpen && (
        <AppSheet
          appsState={appsState}
          selectedPackageName={app?.packageName}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FixedOrVariableField>
  );
}
