import type { JSX } from 'react';
import { View } from 'react-native';
import { FirstLine } from '../../components/FirstLine';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getRedirectUri } from '../../integrations/auth/oauth-sign-in';
import type { Connector } from '../../integrations/connector-schema';
import { listSetupSteps } from '../../integrations/connector-texts';
import { LinkRow } from './ConnectorSections';

export function CopyRow({ title, text }: { title: string; text: string }): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const { textCopier } = useRuntime().platform;

  function copyText(): void {
    textCopier.copyText(text);
    showSnackbar({ message: translate('integrations.copied') });
  }

  return (
    <ListRow
      title={title}
      action={
        <IconButton
          icon="copy"
          label={translate('integrations.copy', { title })}
          onPress={copyText}
        />
      }
    >
      <Text variant="caption" weight="mono" color="muted" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </ListRow>
  );
}

export interface SetupGuideProps {
  connector: Connector;
  usesServiceAccount: boolean;
}

/** Where to get the credentials, step by step. */
export function SetupGuide({ connector, usesServiceAccount }: SetupGuideProps): JSX.Element | null {
  const translate = useTranslate();
  const { auth, credentialsUrl } = connector;
  const steps = usesServiceAccount
    ? translate('integrations.serviceAccount.guide').split('\n')
    : listSetupSteps(connector);
  if (steps.length === 0 && !credentialsUrl) {
    return null;
  }
  return (
    <>
      <SectionHeading title={translate('integrations.howToConnect')} />
      <RowGroup>
        {steps.length > 0 && (
          <RowContent className="gap-2.5">
            {steps.map((step, index) => (
              <View key={step} className="flex-row items-start gap-3">
                {steps.length > 1 && (
                  <FirstLine>
                    <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-primary-soft">
                      <Text variant="label" color="link" maxFontSizeMultiplier={1.3}>
                        {index + 1}
                      </Text>
                    </View>
                  </FirstLine>
                )}
                <Text className="flex-1">{step}</Text>
              </View>
            ))}
          </RowContent>
        )}
        {credentialsUrl && (
          <LinkRow
            icon="key-round"
            title={translate('integrations.getCredentials')}
            url={credentialsUrl}
          />
        )}
        {auth.type === 'oauth2' && !auth.usesSystemBrowser && (
          <CopyRow title={translate('integrations.redirectAddress')} text={getRedirectUri(auth)} />
        )}
      </RowGroup>
    </>
  );
}
