import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type JSX } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { buildListModel, type DropTarget, type StepListRow } from '../../../editor/list-rows';
import { getOutletLabel, getStepEntries, START_POINT } from '../../../editor/step-entries';
import type { ProblemsByStepId } from '../../../editor/step-problems';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { FLOATING_SHADOW } from '../../../theme/tokens';
import { useEditor, useEditorState, useViewState } from '../editor-context';
import { TriggerSummaryRow } from '../TriggerEntryPoints';
import { BlockHeading } from './BlockHeading';
import { getIndentation, IndentedRow } from './IndentedRow';
import { StepRow } from './StepRow';
import { StepSummary } from './StepSummary';
import { useRowReveal } from './useRowReveal';
import { useStepDrag, type StepDrag } from './useStepDrag';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 88 };
const NO_POSITION_KEEPING = { disabled: true };

export function StepList({ problems }: { problems: ProblemsByStepId }): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { commands, viewStore } = useEditor();
  const tree = useEditorState((state) => state.document.tree);
  const collapsedIds = useViewState((state) => state.collapsedIds);
  const revealRequest = useViewState((state) => state.revealRequest);
  const isSelecting = useViewState((state) => state.selectedIds !== null);
  const model = useMemo(
    () => buildListModel(tree, registry, collapsedIds),
    [tree, registry, collapsedIds],
  );
  const listRef = useRef<FlashListRef<StepListRow>>(null);
  const { drag, dropTarget, controls } = useStepDrag(listRef, model);
  useRowReveal(listRef, model.rows, revealRequest);
  useEffect(() => () => viewStore.setState({ revealRequest: null }), [viewStore]);

  function renderContent(row: StepListRow): JSX.Element | null {
    switch (row.type) {
      case 'step':
        return (
          <StepRow
            step={row.entry.step}
            stepNumber={row.entry.stepNumber}
            isSkipped={row.entry.isSkipped}
            hasBlocks={row.hasBlocks}
            collapsedCount={row.collapsedCount}
            problems={problems.get(row.entry.step.id)}
            isDragged={drag?.entry === row.entry}
            dragControls={controls}
          />
        );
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

  if (getStepEntries(tree).size === 0) {
    return <EmptyMacro />;
  }
  return (
    <View className="w-full max-w-content flex-1 self-center overflow-hidden">
      <FlashList
        ref={listRef}
        data={model.rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item, index }) => (
          <View>
            <IndentedRow depth={item.depth}>{renderContent(item)}</IndentedRow>
            {dropTarget?.rowIndex === index && <DropIndicator target={dropTarget} edge="top" />}
            {dropTarget?.rowIndex === index + 1 && (
              <DropIndicator target={dropTarget} edge="bottom" />
            )}
          </View>
        )}
        ListHeaderComponent={isSelecting ? null : ListHeader}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={NO_POSITION_KEEPING}
      />
      {drag && <DraggedStep drag={drag} translationY={controls.translationY} />}
    </View>
  );
}

const ListHeader = memo(function ListHeader(): JSX.Element {
  return (
    <View className="pb-[3px]">
      <TriggerSummaryRow />
    </View>
  );
});

function EmptyMacro(): JSX.Element {
  const translate = useTranslate();
  const { commands } = useEditor();
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
      <View className="w-full max-w-content grow self-center px-4">
        <TriggerSummaryRow />
        <EmptyState
          icon="list-plus"
          title={translate('editor.empty.title')}
          message={translate('editor.empty.message')}
          action={{
            label: translate('editor.addStep'),
            icon: 'plus',
            onPress: () => commands.addStep(START_POINT),
          }}
        />
      </View>
    </ScrollView>
  );
}

function BlockEndButton({ row }: { row: Extract<StepListRow, { type: 'blockEnd' }> }): JSX.Element {
  const translate = useTranslate();
  const { registry } = useRuntime();
  const { commands } = useEditor();
  const stepNumber = useEditorState(
    (state) => getStepEntries(state.document.tree).get(row.owner.id)?.stepNumber ?? 0,
  );
  return (
    <Pressable
      role="button"
      aria-label={translate('editor.addToBlockLabel', {
        block: getOutletLabel(row.owner, row.outlet, registry),
        stepNumber,
      })}
      onPress={() => commands.addStep(row.point)}
      hitSlop={row.isEmpty ? 0 : 8}
      className={`flex-row items-center gap-1.5 rounded-card border border-dashed px-3 active:opacity-70 ${row.isEmpty ? 'min-h-12 border-faint' : 'min-h-8 border-transparent'}`}
    >
      <Icon name="plus" color="link" size={16} />
      <Text variant="caption" weight="semibold" color="link">
        {translate('editor.addToBlock')}
      </Text>
    </Pressable>
  );
}

/** Half of the line in the gap between two rows. Each row draws its own half. */
function DropIndicator({
  target,
  edge,
}: {
  target: DropTarget;
  edge: 'top' | 'bottom';
}): JSX.Element {
  return (
    <View
      className="absolute right-0 h-0.5 bg-link"
      style={{ [edge]: 0, left: getIndentation(target.depth) }}
    />
  );
}

function DraggedStep({
  drag,
  translationY,
}: {
  drag: StepDrag;
  translationY: SharedValue<number>;
}): JSX.Element {
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translationY.get() }] }));
  // Narrower than a row, so that the indentation of the drop line stays visible beside it.
  return (
    <Animated.View
      pointerEvents="none"
      style={[{ position: 'absolute', top: drag.top, left: 96, right: 8 }, followStyle]}
    >
      <View
        style={FLOATING_SHADOW}
        className="min-h-[52px] flex-row items-center gap-3 rounded-card border border-link bg-card px-3 py-2"
      >
        <StepSummary step={drag.entry.step} />
        <Icon name="grip-vertical" color="link" size={18} />
      </View>
    </Animated.View>
  );
}
