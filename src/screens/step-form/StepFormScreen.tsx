import { useEffect, useState, type JSX } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { getRequiredPermissions, type ActionDefinition } from '../../engine/action-definition';
import { applyDefaults } from '../../engine/param-definition';
import { getParamLabel } from '../../engine/step-sentence';
import { validateParams } from '../../engine/step-validation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StepParams } from '../../macro/macro';
import type { RouteProps } from '../../navigation/route-types';
import { recordRecentAction } from '../action-picker/recent-actions';
import { useRequestPermissions } from '../permissions/useRequestPermissions';
import { STEP_PREVIEWS } from './controls/control-registry';
import { TestOutcomeContext } from './controls/ScriptControl';
import { FormVariablesContext, SampleValuesContext } from './form-variables';
import { LiveResult } from './LiveResult';
import type { StepEditingSession } from './step-editing';
import {
  createInitialParams,
  haveParamsChanged,
  listAssignedNames,
  removeBlankParams,
} from './step-params';
import { canTryAction, hasLiveResult, type TrialOutcome } from './step-trial';
import { StepFields } from './StepFields';
import { StepNotices } from './StepNotices';
import { TestStepSheet } from './TestStepSheet';
import { useSamples } from './useSamples';
import { useStepEditingSession } from './useStepEditingSession';

export function StepFormScreen({ route }: RouteProps<'StepForm'>): JSX.Element | null {
  const { sessionId, actionType } = route.params;
  const session = useStepEditingSession(sessionId);
  const action = useRuntime().registry.get(actionType);
  // The form of a new step leaves its session to the picker below it.
  useEffect(() => (session?.step ? () => session.finish(null) : undefined), [session]);
  return session && action ? (
    <StepForm sessionId={sessionId} session={session} action={action} />
  ) : null;
}

interface StepFormProps {
  sessionId: number;
  session: StepEditingSession;
  action: ActionDefinition;
}

function StepForm({ sessionId, session, action }: StepFormProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { registry, globals, settings } = useRuntime();
  const showSnackbar = useSnackbar();
  const requestPermissions = useRequestPermissions();
  const { macro, variables, stepNumber } = session.context;
  const [initialParams] = useState(
    () =>
      session.step?.params ??
      createInitialParams(action, [
        ...listAssignedNames(macro, registry),
        ...variables.map(({ name }) => name),
        ...globals.store.listNames(),
      ]),
  );
  const [params, setParams] = useState(initialParams);
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const areErrorsShown = rejectedSubmitCount > 0;
  const [isSaving, setIsSaving] = useState(false);
  const [isTestOpen, setIsTestOpen] = useState(false);
  const [testOutcome, setTestOutcome] = useState<TrialOutcome>();
  const releaseGuard = useUnsavedChangesGuard(
    haveParamsChanged(action.params, initialParams, params),
  );
  const samples = useSamples(action, params, variables);
  const errors = validateParams(action.params, params);
  const completeParams = applyDefaults(action.params, params);
  const permissionNames = getRequiredPermissions(action, completeParams);
  const [firstInvalidName] = Object.keys(errors);
  const { title, description } = action.getTexts();
  const Preview = STEP_PREVIEWS[action.type];

  /** Shows the errors, if there are any, and returns whether the form is valid. */
  function checkForm(): boolean {
    Keyboard.dismiss();
    if (firstInvalidName) {
      const label =
        firstInvalidName === 'outputName'
          ? translate('form.saveResultAs')
          : getParamLabel(action, firstInvalidName);
      setRejectedSubmitCount(rejectedSubmitCount + 1);
      showSnackbar({ message: translate('form.checkField', { label }) });
    }
    return !firstInvalidName;
  }

  async function saveStep(): Promise<void> {
    if (isSaving || !checkForm()) {
      return;
    }
    setIsSaving(true);
    // A refusal does not lose the step: the editor flags it until the permission is granted.
    await requestPermissions(permissionNames);
    if (!session.step) {
      recordRecentAction(settings, action.type);
    }
    session.finish({ actionType: action.type, params: removeBlankParams(action.params, params) });
    releaseGuard();
    const sessionRoutes = navigation
      .getState()
      .routes.filter(
        (route) =>
          route.params && 'sessionId' in route.params && route.params.sessionId === sessionId,
      );
    navigation.pop(sessionRoutes.length);
  }

  async function openTest(): Promise<void> {
    if (checkForm() && (await requestPermissions(permissionNames))) {
      setIsTestOpen(true);
    }
  }

  function closeTest(outcome: TrialOutcome | undefined): void {
    setIsTestOpen(false);
    setTestOutcome(outcome);
  }

  function changeParams(changes: StepParams): void {
    setParams((oldParams) => ({ ...oldParams, ...changes }));
    setTestOutcome(undefined);
  }

  const trialProps = { macro, action, params, samples };
  return (
    <Screen
      rejectedSubmitCount={rejectedSubmitCount}
      header={
        <Header
          variant={session.step ? 'close' : 'back'}
          title={title}
          subtitle={translate('form.subtitle', {
            category: translate(`category.${action.category}`),
            number: stepNumber,
          })}
          actions={<Button variant="plain" label={translate('common.done')} onPress={saveStep} />}
        />
      }
      footer={
        canTryAction(action) && (
          <Button
            variant="soft"
            icon="play"
            label={translate('form.testStep')}
            onPress={openTest}
            className="flex-1"
          />
        )
      }
    >
      <Text variant="caption" color="muted" className="px-0.5">
        {description}
      </Text>
      <StepNotices
        macroId={macro.id}
        action={action}
        params={completeParams}
        permissionNames={permissionNames}
      />
      <FormVariablesContext value={variables}>
        <SampleValuesContext value={samples.values}>
          {Preview && <Preview action={action} params={completeParams} />}
          <TestOutcomeContext value={testOutcome}>
            <StepFields
              action={action}
              params={params}
              errors={areErrorsShown ? errors : {}}
              onChange={changeParams}
            />
          </TestOutcomeContext>
        </SampleValuesContext>
      </FormVariablesContext>
      {hasLiveResult(action) && <LiveResult {...trialProps} isValid={!firstInvalidName} />}
      {isTestOpen && <TestStepSheet {...trialProps} onClose={closeTest} />}
    </Screen>
  );
}
