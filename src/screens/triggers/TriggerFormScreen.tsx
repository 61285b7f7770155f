import { useCallback, useState, type JSX } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { StepSentence } from '../../components/StepSentence';
import { Text } from '../../components/Text';
import { getParamLabel } from '../../engine/step-sentence';
import { validateParams } from '../../engine/step-validation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StepParams } from '../../macro/macro';
import type { ValueObject } from '../../macro/values/value';
import type { RouteProps } from '../../navigation/route-types';
import { inspectTrigger } from '../../triggers/trigger-inspection';
import {
  describeTrigger,
  getSampleData,
  listTriggerPermissions,
  TRIGGER_REGISTRY,
} from '../../triggers/trigger-registry';
import type { TriggerSample } from '../../triggers/trigger-samples';
import { PermissionNotices } from '../permissions/PermissionNotices';
import { useRequestPermissions } from '../permissions/useRequestPermissions';
import { haveParamsChanged, removeBlankParams } from '../step-form/step-params';
import { LockScreenNotice } from './LockScreenNotice';
import { SampleSection } from './SampleSection';
import { TriggerExtras } from './TriggerExtras';
import { TriggerFields } from './TriggerFields';
import { useTriggerDeletion } from './trigger-hooks';

/** Only a trigger of a known type leads here. */
export function TriggerFormScreen({ route }: RouteProps<'TriggerForm'>): JSX.Element {
  const { trigger, isNew } = route.params;
  const definition = TRIGGER_REGISTRY.get(trigger.type)!;
  const { configParams } = definition;
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { triggerRepository, triggers, globals } = useRuntime();
  const runCommand = useCommandRunner();
  const showSnackbar = useSnackbar();
  const requestPermissions = useRequestPermissions();
  const deleteTrigger = useTriggerDeletion();
  const [values, setValues] = useState<StepParams>(trigger.config);
  // undefined: unchanged. null: the stored edits are discarded.
  const [sampleEdit, setSampleEdit] = useState<ValueObject | null>();
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const areErrorsShown = !isNew || rejectedSubmitCount > 0;
  const [isSaving, setIsSaving] = useState(false);
  const releaseGuard = useUnsavedChangesGuard(
    haveParamsChanged(configParams, trigger.config, values) || sampleEdit !== undefined,
  );
  const isSampleReset = sampleEdit === null;
  const { data: storedSample } = useAsyncData(
    useCallback(
      () =>
        isSampleReset
          ? triggers.samples.loadUneditedSample(trigger)
          : triggers.samples.loadSample(trigger),
      [triggers, trigger, isSampleReset],
    ),
  );
  const sample: TriggerSample | undefined = sampleEdit
    ? { origin: 'edited', triggerData: sampleEdit }
    : storedSample;
  const config = removeBlankParams(configParams, values) as ValueObject;
  const errors = validateParams(configParams, values);
  const { compiled, error } = inspectTrigger({ type: trigger.type, config }, globals.store);
  const permissionNames = listTriggerPermissions(definition, config);
  const { title, description } = definition.getTexts();

  function changeValues(changes: StepParams): void {
    setValues((oldValues) => ({ ...oldValues, ...changes }));
  }

  function closeForm(): void {
    releaseGuard();
    navigation.pop(isNew ? 2 : 1);
  }

  async function saveTrigger(): Promise<void> {
    Keyboard.dismiss();
    if (error !== null) {
      const [invalidName] = Object.keys(errors);
      const label =
        invalidName && getParamLabel({ ...definition, params: configParams }, invalidName);
      setRejectedSubmitCount(rejectedSubmitCount + 1);
      showSnackbar({ message: label ? translate('form.checkField', { label }) : error });
      return;
    }
    setIsSaving(true);
    try {
      const enabled = trigger.enabled && (await requestPermissions(permissionNames));
      await triggerRepository.saveTrigger({ ...trigger, config, enabled });
      if (sampleEdit !== undefined) {
        await triggers.samples.saveSample(trigger, sampleEdit);
      }
      if (trigger.enabled && !enabled) {
        showSnackbar({ message: translate('triggers.savedDisabled') });
      }
      closeForm();
    } finally {
      setIsSaving(false);
    }
  }

  return (
    <Screen
      rejectedSubmitCount={rejectedSubmitCount}
      header={
        <Header
          variant={isNew ? 'back' : 'close'}
          title={title}
          actions={
            !isNew && (
              <IconButton
                icon="trash"
                label={translate('triggers.delete')}
                onPress={() => runCommand(() => deleteTrigger(trigger).then(closeForm))}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={translate(isNew ? 'triggers.add' : 'common.save')}
          isBusy={isSaving}
          onPress={() => runCommand(saveTrigger)}
          className="flex-1"
        />
      }
    >
      <Text variant="caption" color="muted" className="px-0.5">
        {description}
      </Text>
      <Card className="flex-row items-center gap-3">
        <IconTile icon={definition.icon} color={definition.color} size="large" />
        <View className="flex-1">
          <StepSentence parts={describeTrigger({ type: trigger.type, config })} weight="medium" />
        </View>
      </Card>
      <PermissionNotices permissionNames={permissionNames} />
      {trigger.type === 'schedule' && compiled && (
        <LockScreenNotice
          macroId={trigger.macroId}
          constraints={compiled.constraints}
          onChange={changeValues}
        />
      )}
      <TriggerFields
        definition={definition}
        config={values}
        errors={areErrorsShown ? errors : {}}
        onChange={changeValues}
        extras={<TriggerExtras trigger={trigger} compiled={compiled} isNew={isNew} />}
      >
        {sample && (
          <SampleSection
            sample={sample}
            declaredFields={getSampleData(definition)}
            onChange={setSampleEdit}
          />
        )}
      </TriggerFields>
    </Screen>
  );
}
