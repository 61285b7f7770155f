import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, type JSX } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { buildListModel, type StepListRow } from '../../../editor/list-rows';
import { getStepEntries, START_POINT } from '../../../editor/step-entries';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTranslate } from '../../../hooks/useTranslate';
import { FLOATING_SHADOW } from '../../../theme/tokens';
import { useEditor, useEditorState, useViewState } from '../editor-context';
import { TriggerSummaryRow } from '../TriggerEntryPoints';
import { ListItem, type ListItemProps } from './ListItem';
import { StepSummary } from './StepSummary';
import { useRowReveal } from './useRowReveal';
import { useStepDrag, type StepDrag } from './useStepDrag';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 88 };
/** Each edit visits every mounted row, so fewer are kept off screen than by default. */
const DRAW_DISTANCE = 120;
const NO_POSITION_KEEPING = { disabled: true };

export function StepList(): JSX.Element {
  const { registry } = useRuntime();
  const { viewStore } = useEditor();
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

  function getDropLine(rowIndex: number): ListItemProps['dropLine'] {
    if (dropTarget?.rowIndex !== rowIndex && dropTarget?.rowIndex !== rowIndex + 1) {
      return undefined;
    }
    return { edge: dropTarget.rowIndex === rowIndex ? 'top' : 'bottom', depth: dropTarget.depth };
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
          <ListItem
            row={item}
            isSelecting={isSelecting}
            isDragged={item.type === 'step' && item.step === drag?.entry.step}
            dragControls={controls}
            dropLine={getDropLine(index)}
          />
        )}
        ListHeaderComponent={isSelecting ? null : ListHeader}
        drawDistance={DRAW_DISTANCE}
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
