import type { JSX } from 'react';
import { ActionMenu, type MenuItem } from '../../components/ActionMenu';
import { useSnackbar } from '../../components/Snackbar';
import { buildListModel, findAdjacentPoints } from '../../editor/list-rows';
import { getPointAfter, type InsertionPoint, type StepEntry } from '../../editor/step-entries';
import type { StepProblem } from '../../editor/step-problems';
import { describeStep } from '../../engine/step-sentence';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { formatSentence } from '../../macro/sentence';
import type { PermissionName } from '../../platform/permissions';
import { useEditor } from './editor-context';

export interface StepMenuProps {
  entry: StepEntry;
  problems: StepProblem[];
  onClose(): void;
}

export function StepMenu({ entry, problems, onClose }: StepMenuProps): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { registry, platform } = useRuntime();
  const { store, viewStore, commands } = useEditor();
  const { step, stepNumber, incomingPoint } = entry;
  const { tree } = store.getState().document;
  const { dropTargets } = buildListModel(tree, registry, viewStore.getState().collapsedIds);
  const { above, below } = findAdjacentPoints(tree, dropTargets, entry);

  async function requestPermission(permission: PermissionName): Promise<void> {
    try {
      if ((await platform.permissions.requestPermission(permission)) === 'blocked') {
        await platform.permissions.openAppSettings();
      }
      commands.requestRecheck();
    } catch (error) {
      showSnackbar({ message: getErrorMessage(error) });
    }
  }

  function buildFixItems({ fix }: StepProblem): MenuItem[] {
    if (fix?.type === 'permission') {
      const label = translate('editor.menu.allowPermission', {
        permission: translate(`permission.${fix.permission}`),
      });
      return [{ label, icon: 'shield-check', onPress: () => requestPermission(fix.permission) }];
    }
    if (fix?.type === 'connection') {
      const { label, connectorId } = fix;
      return [
        { label, icon: 'plug', onPress: () => navigation.navigate('Connector', { connectorId }) },
      ];
    }
    return fix
      ? [
          {
            label: translate('editor.menu.setUpBackend'),
            icon: 'wrench',
            onPress: () => navigation.navigate('Setup'),
          },
        ]
      : [];
  }

  function buildPointItem(
    item: Omit<MenuItem, 'onPress'>,
    point: InsertionPoint | null | undefined,
    onPress: (point: InsertionPoint) => void,
  ): MenuItem[] {
    return point ? [{ ...item, onPress: () => onPress(point) }] : [];
  }

  const addStep = (point: InsertionPoint): void => void commands.addStep(point);
  const moveStep = (point: InsertionPoint): void => commands.moveSteps([step.id], point);
  const items: MenuItem[] = [
    ...problems.flatMap(buildFixItems),
    ...buildPointItem(
      { label: translate('editor.menu.addAbove'), icon: 'between-horizontal-start' },
      incomingPoint,
      addStep,
    ),
    ...buildPointItem(
      { label: translate('editor.menu.addBelow'), icon: 'list-plus' },
      getPointAfter(step.id),
      addStep,
    ),
    ...buildPointItem(
      { label: translate('editor.menu.moveUp'), icon: 'arrow-up' },
      above,
      moveStep,
    ),
    ...buildPointItem(
      { label: translate('editor.menu.moveDown'), icon: 'arrow-down' },
      below,
      moveStep,
    ),
    {
      label: translate('editor.menu.moveTo'),
      icon: 'arrow-down-up',
      onPress: () => commands.openSheet('move', [step.id]),
    },
    {
      label: translate('editor.menu.duplicate'),
      icon: 'copy',
      onPress: () => commands.duplicateStep(step.id),
    },
    {
      label: translate(step.disabled ? 'editor.menu.enable' : 'editor.menu.disable'),
      icon: step.disabled ? 'eye' : 'eye-off',
      onPress: () => commands.setStepFlags([step.id], { disabled: !step.disabled }),
    },
    {
      label: translate(
        step.breakpoint ? 'editor.menu.removeBreakpoint' : 'editor.menu.addBreakpoint',
      ),
      icon: 'circle-dot',
      onPress: () => commands.setStepFlags([step.id], { breakpoint: !step.breakpoint }),
    },
    {
      label: translate('editor.menu.select'),
      icon: 'list-checks',
      onPress: () => commands.toggleSelected(step.id),
    },
    {
      label: translate('common.delete'),
      icon: 'trash',
      isDestructive: true,
      onPress: () => commands.deleteSteps([step.id]),
    },
  ];
  return (
    <ActionMenu
      isOpen
      onClose={onClose}
      title={translate('editor.step.title', { stepNumber })}
      subtitle={formatSentence(describeStep(registry.get(step.actionType), step))}
      items={items}
    />
  );
}
