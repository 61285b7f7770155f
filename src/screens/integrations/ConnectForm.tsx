import { isEqual, omit, omitBy } from 'es-toolkit';
import { useState, type JSX } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useTranslate } from '../../hooks/useTranslate';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { connectService, pairDevice } from '../../integrations/connect-service';
import { getFormFields, parseConnectionForm } from '../../integrations/connection-form';
import type { Connection } from '../../integrations/connection-store';
import { getFields, type CatalogConnector, type Credentials } from '../../integrations/connector';
import type { FieldOptions, SavingRequest } from '../../integrations/connector-schema';
import { getLabel } from '../../integrations/connector-texts';
import { ConnectorCard, OperationsSection } from './ConnectorSections';
import { CredentialFields, ServiceAccountRows } from './CredentialFields';
import { SetupGuide } from './SetupGuide';
import { SignInModal } from './SignInModal';
import { useConnectAttempt } from './useConnectAttempt';

export interface ConnectFormProps {
  connector: CatalogConnector;
  savedConnection: Connection | undefined;
  onConnected(): void;
  /** Given while an existing connection is edited. */
  onCancel?(): void;
}

export function ConnectForm({
  connector,
  savedConnection,
  onConnected,
  onCancel,
}: ConnectFormProps): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const { isBusy, failure, signInPage, startAttempt, cancelAttempt } = useConnectAttempt(connector);
  const [initialInput] = useState(
    () =>
      omitBy(
        savedConnection?.credentials ?? {},
        (_text, name) => getFields(connector)[name]?.type === 'secret',
      ) as Credentials,
  );
  const [input, setInput] = useState(initialInput);
  const [errors, setErrors] = useState<Record<string, string>>({});
  const [rejectedSubmitCount, setRejectedSubmitCount] = useState(0);
  const [serviceAccount, setServiceAccount] = useState(savedConnection?.serviceAccount);
  const [usesServiceAccount, setUsesServiceAccount] = useState(serviceAccount !== undefined);
  const [pairedFingerprint, setPairedFingerprint] = useState<string>();
  const hasChanges = !isEqual(input, initialInput);
  useUnsavedChangesGuard(hasChanges);
  const { auth, pairing, name: service } = connector;
  const fields = getFormFields(connector, usesServiceAccount);
  const isSignIn = auth.type === 'oauth2' && !usesServiceAccount;

  /** Shows the errors of checkedFields, or returns the connection that they describe. */
  function checkForm(checkedFields: Record<string, FieldOptions>): Connection | undefined {
    Keyboard.dismiss();
    const form = parseConnectionForm(connector, checkedFields, input, savedConnection?.credentials);
    const [invalidName] = Object.keys(form.errors);
    const isKeyMissing = usesServiceAccount && !serviceAccount;
    setErrors({
      ...form.errors,
      ...(isKeyMissing && { serviceAccount: translate('error.required') }),
    });
    if (invalidName || isKeyMissing) {
      const label = invalidName
        ? getLabel(invalidName, fields[invalidName]!)
        : translate('integrations.serviceAccount.choose');
      setRejectedSubmitCount(rejectedSubmitCount + 1);
      showSnackbar({ message: translate('form.checkField', { label }) });
      return undefined;
    }
    return {
      credentials: form.credentials,
      serviceAccount: usesServiceAccount ? serviceAccount : undefined,
      trustedFingerprint: pairedFingerprint,
    };
  }

  async function handleConnect(): Promise<void> {
    const connection = checkForm(fields);
    if (connection) {
      await startAttempt(connection, async (attempt) => {
        await connectService(attempt);
        onConnected();
      });
    }
  }

  async function handlePair(request: SavingRequest): Promise<void> {
    const connection = checkForm(omit(fields, Object.keys(request.save)));
    if (connection) {
      await startAttempt(connection, async (attempt) => {
        const pairedInput = await pairDevice(attempt, request);
        setInput((oldInput) => ({ ...oldInput, ...pairedInput }));
        setPairedFingerprint(connection.trustedFingerprint);
        showSnackbar({ message: translate('integrations.paired') });
      });
    }
  }

  async function handleClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) {
      onCancel?.();
    }
  }

  function changeField(name: string, text: string): void {
    setInput((oldInput) => ({ ...oldInput, [name]: text }));
    setErrors((oldErrors) => omit(oldErrors, [name]));
  }

  const footer = (
    <View className="flex-1 gap-2.5">
      {failure && <Notice tone="danger" message={failure} />}
      <View className="flex-row gap-2.5">
        {isBusy && (
          <Button variant="neutral" label={translate('common.cancel')} onPress={cancelAttempt} />
        )}
        <Button
          icon={isSignIn ? 'log-in' : 'plug'}
          label={translate(isSignIn ? 'integrations.signIn' : 'integrations.connect')}
          isBusy={isBusy}
          onPress={handleConnect}
          className="flex-1"
        />
      </View>
    </View>
  );

  return (
    <Screen
      rejectedSubmitCount={rejectedSubmitCount}
      header={
        onCancel ? (
          <Header variant="close" title={translate('integrations.edit')} onBack={handleClose} />
        ) : (
          <Header title={translate('integrations.title')} />
        )
      }
      footer={footer}
    >
      <ConnectorCard connector={connector} />
      {auth.type === 'oauth2' && auth.acceptsServiceAccount && (
        <SegmentedControl
          label={translate('integrations.method')}
          options={[
            { value: 'signIn', label: translate('integrations.yourAccount') },
            { value: 'serviceAccount', label: translate('integrations.serviceAccount') },
          ]}
          value={usesServiceAccount ? 'serviceAccount' : 'signIn'}
          onChange={(method) => setUsesServiceAccount(method === 'serviceAccount')}
        />
      )}
      <SetupGuide connector={connector} usesServiceAccount={usesServiceAccount} />
      <SectionHeading title={translate('integrations.connection')} />
      {usesServiceAccount && (
        <ServiceAccountRows
          account={serviceAccount}
          isMissing={!serviceAccount && 'serviceAccount' in errors}
          onChange={setServiceAccount}
        />
      )}
      <CredentialFields
        connector={connector}
        fields={fields}
        input={input}
        errors={errors}
        savedCredentials={savedConnection?.credentials}
        onChange={changeField}
      />
      {pairing && (
        <Button
          variant="soft"
          icon="link"
          label={translate('integrations.pair')}
          isDisabled={isBusy}
          onPress={() => handlePair(pairing)}
        />
      )}
      <Text variant="caption" color="muted" className="px-0.5">
        {translate('integrations.privacy', { service })}
      </Text>
      {!onCancel && <OperationsSection connector={connector} />}
      {signInPage && <SignInModal service={service} page={signInPage} onClose={cancelAttempt} />}
    </Screen>
  );
}
