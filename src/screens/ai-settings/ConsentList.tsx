import { useCallback, type JSX } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useCommandRunner } from '../../hooks/useCommandRunner';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';

/** The macros that may send screen content to a cloud provider. */
export function ConsentList(): JSX.Element | null {
  const translate = useTranslate();
  const runCommand = useCommandRunner();
  const { ai, macroRepository } = useRuntime();
  const consents = useStore(ai.consents.state);
  const { data: summaries = [] } = useAsyncData(
    useCallback(() => macroRepository.listSummaries(), [macroRepository]),
    macroRepository.subscribeToChanges,
  );
  const allowedMacros = summaries.filter(({ id }) => consents[id]);
  if (allowedMacros.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={translate('aiSettings.consents')} />
      <RowGroup>
        {allowedMacros.map(({ id, name, icon, color }) => (
          <ListRow
            key={id}
            icon={icon}
            tileColor={color}
            title={name}
            subtitle={consents[id]!.map((providerId) =>
              translate(`ai.provider.${providerId}`),
            ).join(', ')}
            button={
              <Button
                variant="danger"
                size="compact"
                label={translate('aiSettings.revoke')}
                accessibilityLabel={translate('aiSettings.revokeFor', { name })}
                onPress={() => runCommand(() => ai.consents.revokeConsent(id))}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
