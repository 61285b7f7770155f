import { useState, type JSX } from 'react';
import { View } from 'react-native';
import type { PathSettings } from '../../actions/params/path-params';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { getFileName } from '../../files/user-path';
import { useTranslate } from '../../hooks/useTranslate';
import { convertToText } from '../../macro/values/conversion';
import { ControlField } from '../step-form/controls/ControlField';
import type { ParamControlProps } from '../step-form/controls/param-control';
import { TemplateInput } from '../step-form/templates/TemplateInput';
import { FileBrowserSheet } from './FileBrowserSheet';

interface PathInputProps {
  label: string;
  path: string;
  settings: PathSettings;
  isInvalid: boolean;
  onChange: (path: string) => void;
}

export function PathInput({
  label,
  path,
  settings,
  isInvalid,
  onChange,
}: PathInputProps): JSX.Element {
  const translate = useTranslate();
  const [isBrowsing, setIsBrowsing] = useState(false);
  return (
    <>
      <TemplateInput
        label={label}
        value={path}
        onChangeText={onChange}
        isMono
        isInvalid={isInvalid}
        placeholder={translate('files.browser.placeholder')}
        trailing={
          <IconButton
            icon="folder-open"
            label={translate('files.browser.browse', { label })}
            color="link"
            iconSize={20}
            onPress={() => setIsBrowsing(true)}
            className="-my-px"
          />
        }
      />
      {isBrowsing && (
        <FileBrowserSheet
          settings={settings}
          fileName={getFileName(path)}
          onSelect={onChange}
          onClose={() => setIsBrowsing(false)}
        />
      )}
    </>
  );
}

export function PathControl(control: ParamControlProps<PathSettings>): JSX.Element {
  const translate = useTranslate();
  const path = convertToText(control.value ?? '');
  const hint = path === '.' ? translate('files.browser.rootHint') : control.hint;
  return (
    <ControlField control={{ ...control, hint }}>
      <PathInput
        label={control.label}
        path={path}
        settings={control.param.settings}
        isInvalid={Boolean(control.error)}
        onChange={control.onChange}
      />
    </ControlField>
  );
}

export function PathListControl(control: ParamControlProps<PathSettings>): JSX.Element {
  const translate = useTranslate();
  const paths = [control.value ?? ''].flat().map(convertToText);
  return (
    <ControlField
      control={{ ...control, hint: control.hint ?? translate('files.browser.listHint') }}
    >
      {paths.map((path, index) => {
        const label = `${control.label} ${index + 1}`;
        return (
          <View key={index}>
            {paths.length > 1 && (
              <View className="-mt-1.5 flex-row items-center justify-between">
                <Text variant="label" color="muted">
                  {translate('form.rowOfCount', { number: index + 1, total: paths.length })}
                </Text>
                <IconButton
                  icon="x"
                  label={translate('form.clear', { label })}
                  color="muted"
                  iconSize={18}
                  onPress={() =>
                    control.onChange(paths.filter((_, otherIndex) => otherIndex !== index))
                  }
                />
              </View>
            )}
            <PathInput
              label={label}
              path={path}
              settings={control.param.settings}
              isInvalid={Boolean(control.error)}
              onChange={(newPath) =>
                control.onChange(
                  paths.map((other, otherIndex) => (otherIndex === index ? newPath : other)),
                )
              }
            />
          </View>
        );
      })}
      <Button
        variant="soft"
        size="compact"
        icon="plus"
        label={translate('files.browser.addAnother')}
        onPress={() => control.onChange([...paths, ''])}
        className="self-start"
      />
    </ControlField>
  );
}
