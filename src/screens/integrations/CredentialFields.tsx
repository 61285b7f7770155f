import type { JSX } from 'react';
import { strFromU8 } from 'fflate';
import { ListRow } from '../../components/ListRow';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { TextField } from '../../components/TextField';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { parseServiceAccount, type ServiceAccount } from '../../integrations/auth/service-account';
import type { Credentials } from '../../integrations/connector';
import type { Connector, FieldOptions } from '../../integrations/connector-schema';
import { findHint, getLabel } from '../../integrations/connector-texts';
import { CopyRow } from './SetupGuide';

const ADDRESS_EXAMPLES: Partial<Record<FieldOptions['type'], string>> = {
  url: 'https://',
  host: '192.168.1.20',
};

export interface CredentialFieldsProps {
  connector: Connector;
  fields: Record<string, FieldOptions>;
  input: Credentials;
  errors: Record<string, string>;
  savedCredentials: Credentials | undefined;
  onChange(name: string, text: string): void;
}

export function CredentialFields({
  connector,
  fields,
  input,
  errors,
  savedCredentials,
  onChange,
}: CredentialFieldsProps): JSX.Element {
  const translate = useTranslate();
  return (
    <RowGroup>
      {Object.entries(fields).map(([name, field]) => {
        const label = getLabel(name, field);
        const isSecret = field.type === 'secret';
        return field.options ? (
          <SelectRow
            key={name}
            title={label}
            subtitle={findHint(connector, name)}
            options={field.options.map((value) => ({ value, label: value }))}
            value={input[name] || field.default}
            onChange={(value) => onChange(name, value)}
          />
        ) : (
          <RowContent key={name}>
            <TextField
              label={field.isOptional ? translate('integrations.optionalField', { label }) : label}
              value={input[name] ?? ''}
              onChangeText={(text) => onChange(name, text)}
              placeholder={
                isSecret && savedCredentials?.[name]
                  ? translate('integrations.savedSecret')
                  : (field.default ?? field.example ?? ADDRESS_EXAMPLES[field.type])
              }
              hint={findHint(connector, name)}
              error={errors[name]}
              isSecure={isSecret}
              inputMode={field.type in ADDRESS_EXAMPLES ? 'url' : 'text'}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </RowContent>
        );
      })}
    </RowGroup>
  );
}

export interface ServiceAccountRowsProps {
  account: ServiceAccount | undefined;
  isMissing: boolean;
  onChange(account: ServiceAccount): void;
}

export function ServiceAccountRows({
  account,
  isMissing,
  onChange,
}: ServiceAccountRowsProps): JSX.Element {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { files, platform } = useRuntime();

  const pickKeyFile = (): Promise<void> =>
    files.withFiles(async (fileAccess) => {
      const localPath = await fileAccess.createTemporaryPath();
      if (
        await platform.filePicker.pickFile(
          ['application/json', 'application/octet-stream'],
          localPath,
        )
      ) {
        onChange(
          parseServiceAccount(strFromU8(await platform.fileSystem.readLocalFile(localPath))),
        );
      }
    });

  return (
    <RowGroup>
      <ListRow
        icon="file-key"
        title={translate(
          account ? 'integrations.serviceAccount.replace' : 'integrations.serviceAccount.choose',
        )}
        titleColor={isMissing ? 'danger' : 'link'}
        onPress={() => runCommand(pickKeyFile)}
      />
      {account && (
        <CopyRow title={translate('integrations.serviceAccount.shareWith')} text={account.email} />
      )}
    </RowGroup>
  );
}
