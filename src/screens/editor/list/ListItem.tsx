import { isEqual } from 'es-toolkit';
import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import type { StepListRow } from '../../../editor/list-rows';
import { getOutletLabel } from '../../../editor/step-entries';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { useEditor } from '../editor-context';
import { BlockHeading } from './BlockHeading';
import { getIndentation, IndentedRow } from './IndentedRow';
import { NumberedButton } from './NumberedButton';
import { StepRow } from './StepRow';
import type { DragControls } from './useStepDrag';

export interface ListItemProps {
  row: StepListRow;
  isSelecting: boolean;
  isDragged: boolean;
  dragControls: DragControls;
  /** The half of the drop line that this row draws. The neighbouring row draws the other. */
  dropLine?: { edge: 'top' | 'bottom'; depth: number };
}

/** Each edit builds new rows, so they are compared by value. Unchanged steps keep their identity. */
export const ListItem = memo(function ListItem({ dropLine, ...props }: ListItemProps): JSX.Element {
  return (
    <View>
      <IndentedRow depth={props.row.depth}>
        <RowContent {...props} />
      </IndentedRow>
      {dropLine && (
        <View
          className="absolute right-0 h-0.5 bg-link"
          style={{ [dropLine.edge]: 0, left: getIndentation(dropLine.depth) }}
        />
      )}
    </View>
  );
}, isEqual);

function RowContent({
  row,
  isSelecting,
  ...stepProps
}: Omit<ListItemProps, 'dropLine'>): JSX.Element | null {
  const translate = useTranslate();
  const { commands } = useEditor();
  switch (row.type) {
    case 'step': {
      const { step, isSkipped, hasBlocks, collapsedCount } = row;
      return <StepRow {...{ step, isSkipped, hasBlocks, collapsedCount }} {...stepProps} />;
    }
    case 'heading':
      return <BlockHeading owner={row.owner} outlet={row.outlet} />;
    case 'blockEnd':
      return isSelecting ? null : <BlockEndButton row={row} />;
    case 'detachedHeading':
      return <SectionHeading title={translate('editor.detachedHeading')} className="mt-3" />;
    case 'macroEnd':
      return isSelecting ? null : (
        <Button
          icon="plus"
          label={translate('editor.addStep')}
          variant="soft"
          onPress={() => commands.addStep(row.point)}
        />
      );
  }
}

function BlockEndButton({ row }: { row: Extract<StepListRow, { type: 'blockEnd' }> }): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { commands } = useEditor();
  const block = getOutletLabel(row.owner, row.outlet, registry);
  return (
    <NumberedButton
      stepId={row.owner.id}
      getLabel={(stepNumber) => translate('editor.addToBlockLabel', { block, stepNumber })}
      onPress={() => commands.addStep(row.point)}
      className={`flex-row items-center gap-1.5 rounded-card border border-dashed px-3 active:opacity-70 ${row.isEmpty ? 'min-h-12 border-faint' : '-my-[3px] min-h-10 border-transparent'}`}
    >
      <Icon name="plus" color="link" size={16} />
      <Text variant="caption" weight="semibold" color="link">
        {translate('editor.addToBlock')}
      </Text>
    </NumberedButton>
  );
}
