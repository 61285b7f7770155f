import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import type { ActionDefinition, ActionRisk } from '../../engine/action-definition';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { StepParams } from '../../macro/macro';
import type { PermissionName } from '../../platform/permissions';
import { selectAreRootActionsVisible, selectHasPrivilegedShell } from '../../shell/shell-status';
import type { IconName } from '../../theme/tokens';
import { ConnectionNotice } from '../integrations/ConnectionNotice';
import { AiStepNotices } from '../ai-settings/AiStepNotices';
import { useStepRisks } from '../ai-settings/useStepRisks';
import { PermissionNotices } from '../permissions/PermissionNotices';

const RISK_ICONS: Record<ActionRisk, IconName> = {
  cost: 'coins',
  dataLoss: 'triangle-exclamation-point',
  sendsData: 'cloud-upload',
  runsCode: 'terminal',
};

export interface StepNoticesProps {
  macroId: string;
  action: ActionDefinition;
  params: StepParams;
  permissionNames: PermissionName[];
}

/** What a step needs and what it risks. */
export function StepNotices({
  macroId,
  action,
  params,
  permissionNames,
}: StepNoticesProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { privilege } = action;
  const risks = useStepRisks(action, params);
  const hasPrivilege = useStore(
    useRuntime().shell.status,
    privilege === 'root' ? selectAreRootActionsVisible : selectHasPrivilegedShell,
  );
  return (
    <>
      {privilege && (
        <Notice
          tone={hasPrivilege ? 'neutral' : 'warning'}
          icon="square-terminal"
          message={translate(
            `form.privilege.${privilege}.${hasPrivilege ? 'available' : 'missing'}`,
          )}
          action={
            hasPrivilege
              ? undefined
              : { label: translate('form.setUp'), onPress: () => navigation.navigate('Setup') }
          }
        />
      )}
      <ConnectionNotice actionType={action.type} />
      {action.category === 'ai' && (
        <AiStepNotices macroId={macroId} actionType={action.type} params={params} />
      )}
      <PermissionNotices permissionNames={permissionNames} />
      {risks.map((risk) => (
        <Notice
          key={risk}
          tone={risk === 'cost' || risk === 'dataLoss' ? 'warning' : 'neutral'}
          icon={RISK_ICONS[risk]}
          message={translate(`form.risk.${risk}`)}
        />
      ))}
    </>
  );
}
