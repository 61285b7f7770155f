import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { getGroupTitle } from '../../actions/group-title';
import { Badge, type BadgeProps } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { StepTile } from '../../components/StepTile';
import { getRequiredPermissions, type ActionDefinition } from '../../engine/action-definition';
import { applyDefaults } from '../../engine/param-definition';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import type { Translate } from '../../i18n/translation-key';

export interface ActionRowProps {
  action: ActionDefinition;
  sessionId: number;
  /** Names the connector, for a list that mixes groups. */
  isConnectorShown?: boolean;
}

function listBadges(action: ActionDefinition, translate: Translate): BadgeProps[] {
  const { privilege, risks = [], params } = action;
  return [
    ...(privilege
      ? [{ label: translate(`picker.privilege.${privilege}`), tone: 'info' as const }]
      : []),
    ...getRequiredPermissions(action, applyDefaults(params, {})).map((name) => ({
      label: translate('picker.needsPermission', { permission: translate(`permission.${name}`) }),
    })),
    ...risks.map((risk): BadgeProps => ({
      label: translate(`picker.risk.${risk}`),
      tone: risk === 'cost' || risk === 'dataLoss' ? 'warning' : 'neutral',
    })),
  ];
}

/** Opens the form of a new step. */
export const ActionRow = memo(function ActionRow({
  action,
  sessionId,
  isConnectorShown,
}: ActionRowProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { title, description } = action.getTexts();
  const badges = listBadges(action, translate);
  if (isConnectorShown && action.category === 'integrations') {
    badges.unshift({ label: getGroupTitle(action), tone: 'info' });
  }
  return (
    <ListRow
      leading={<StepTile actionType={action.type} size="regular" />}
      title={title}
      subtitle={description}
      onPress={() => navigation.navigate('StepForm', { sessionId, actionType: action.type })}
    >
      {badges.length > 0 && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} hasDot={false} />
          ))}
        </View>
      )}
    </ListRow>
  );
});
