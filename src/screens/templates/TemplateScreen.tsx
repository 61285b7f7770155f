import { useState, type JSX } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { validateParams } from '../../engine/step-validation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { listMacroPermissions } from '../../library/macro-permissions';
import type { StepParams } from '../../macro/macro';
import type { RouteProps } from '../../navigation/route-types';
import { findTemplate, getTemplateTexts } from '../../templates/template-catalog';
import { buildTemplateDraft, saveTemplateDraft } from '../../templates/template-macro';
import { PermissionNotices } from '../permissions/PermissionNotices';
import { useRequestPermissions } from '../permissions/useRequestPermissions';
import { ParamFields } from '../step-form/ParamFields';
import { haveParamsChanged } from '../step-form/step-params';
import { TemplateSteps } from './TemplateSteps';

export function TemplateScreen({ route }: RouteProps<'Template'>): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const showSnackbar = useSnackbar();
  const runCommand = useCommandRunner();
  const requestPermissions = useRequestPermissions();
  const template = findTemplate(route.params.templateId)!;
  const [values, setValues] = useState<StepParams>({});
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const areErrorsShown = rejectedSubmitCount > 0;
  const [isSaving, setIsSaving] = useState(false);
  const releaseGuard = useUnsavedChangesGuard(haveParamsChanged(template.inputs, {}, values));
  const texts = getTemplateTexts(template);
  const errors = validateParams(template.inputs, values);
  const draft = buildTemplateDraft(template, values);
  const permissionNames = listMacroPermissions(draft, runtime.registry);

  async function createMacro(): Promise<void> {
    // A refusal does not lose the macro: the editor flags its steps until permission is granted.
    const isGranted = await requestPermissions(permissionNames);
    const macro = await saveTemplateDraft(runtime, draft, isGranted);
    releaseGuard();
    navigation.popToTop();
    navigation.navigate('Editor', { macroId: macro.id });
  }

  function submitForm(): void {
    Keyboard.dismiss();
    const [invalidName] = Object.keys(errors);
    if (invalidName) {
      setRejectedSubmitCount(rejectedSubmitCount + 1);
      const label = texts.params?.[invalidName] ?? invalidName;
      showSnackbar({ message: translate('form.checkField', { label }) });
      return;
    }
    setIsSaving(true);
    runCommand(() => createMacro().finally(() => setIsSaving(false)));
  }

  return (
    <Screen
      rejectedSubmitCount={rejectedSubmitCount}
      header={<Header title={texts.title} subtitle={translate('templates.subtitle')} />}
      footer={
        <Button
          icon="plus"
          label={translate('templates.create')}
          isDisabled={isSaving}
          onPress={submitForm}
          className="flex-1"
        />
      }
    >
      <View className="flex-row items-center gap-3 py-1">
        <IconTile icon={template.icon} color={template.color} size="large" />
        <Text color="muted" className="flex-1">
          {texts.description}
        </Text>
      </View>
      {Object.keys(template.inputs).length > 0 && (
        <>
          <SectionHeading title={translate('templates.inputs')} />
          <ParamFields
            definitions={template.inputs}
            isInDeclaredOrder
            texts={texts}
            values={values}
            errors={areErrorsShown ? errors : {}}
            onChange={(changes) => setValues((oldValues) => ({ ...oldValues, ...changes }))}
          />
        </>
      )}
      <SectionHeading title={translate('templates.steps')} />
      <TemplateSteps draft={draft} />
      <Text variant="caption" color="muted" className="px-0.5">
        {translate(draft.triggers.length > 0 ? 'templates.editHint' : 'templates.triggerHint')}
      </Text>
      <PermissionNotices permissionNames={permissionNames} />
    </Screen>
  );
}
