import { useEffect, useState, type JSX } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { TILE_COLORS, type IconName, type TileColor } from '../../theme/tokens';
import { useEditor } from './editor-context';

const COLORS = Object.keys(TILE_COLORS) as TileColor[];
// prettier-ignore
const ICONS: IconName[] = [
  'workflow', 'zap', 'pointer', 'alarm-clock', 'calendar', 'bell', 'message-circle',
  'mail', 'phone', 'moon', 'sun', 'battery-low', 'wifi', 'bluetooth',
  'map-pin', 'car', 'house', 'briefcase', 'shopping-cart', 'wallet', 'receipt',
  'gift', 'gauge', 'heart', 'headphones', 'camera', 'file-text', 'sparkles',
];

export interface MacroDetailsSheetProps {
  /** A save is waiting for a valid name. */
  isSaving: boolean;
  onClose(isApplied: boolean): void;
}

export function MacroDetailsSheet({ isSaving, onClose }: MacroDetailsSheetProps): JSX.Element {
  const translate = useTranslate();
  const { macroRepository } = useRuntime();
  const { store } = useEditor();
  const { document, baseMacro, updateDocument } = store.getState();
  const [name, setName] = useState(document.name);
  const [icon, setIcon] = useState(document.icon);
  const [color, setColor] = useState(document.color);
  const [error, setError] = useState<string>();

  useEffect(() => {
    if (document.name !== '') {
      macroRepository
        .validateName(document.name, baseMacro.id)
        .catch((cause: unknown) => setError(getErrorMessage(cause)));
    }
  }, [macroRepository, document.name, baseMacro.id]);

  async function submitDetails(): Promise<void> {
    try {
      await macroRepository.validateName(name, baseMacro.id);
    } catch (cause) {
      setError(getErrorMessage(cause));
      return;
    }
    updateDocument({ name: name.trim(), icon, color });
    onClose(true);
  }

  /** Keeps what was typed and chosen. Saving validates the name again. */
  function dismissSheet(): void {
    updateDocument({ name: name.trim() || document.name, icon, color });
    onClose(false);
  }

  return (
    <Sheet
      isOpen
      title={translate('editor.details.title')}
      onClose={dismissSheet}
      footer={
        <Button
          label={translate(isSaving ? 'common.save' : 'common.done')}
          onPress={submitDetails}
          className="flex-1"
        />
      }
    >
      <View className="flex-row items-start gap-3">
        <View className="pt-[26px]">
          <IconTile icon={icon} color={color} size="large" />
        </View>
        <TextField
          label={translate('editor.details.name')}
          placeholder={translate('editor.details.placeholder')}
          value={name}
          error={error}
          autoFocus={isSaving || document.name === ''}
          returnKeyType="done"
          onChangeText={(text) => {
            setName(text);
            setError(undefined);
          }}
          onSubmitEditing={submitDetails}
          className="flex-1"
        />
      </View>
      <SectionHeading title={translate('editor.details.color')} />
      <View role="radiogroup" className="flex-row flex-wrap">
        {COLORS.map((option, index) => (
          <GridOption
            key={option}
            label={translate('editor.details.colorOption', {
              number: index + 1,
              count: COLORS.length,
            })}
            isSelected={option === color}
            onPress={() => setColor(option)}
          >
            <View
              className="h-8 w-8 rounded-full"
              style={{ backgroundColor: TILE_COLORS[option] }}
            />
          </GridOption>
        ))}
      </View>
      <SectionHeading title={translate('editor.details.icon')} />
      <View role="radiogroup" className="flex-row flex-wrap">
        {ICONS.map((option, index) => (
          <GridOption
            key={option}
            label={translate('editor.details.iconOption', {
              number: index + 1,
              count: ICONS.length,
            })}
            isSelected={option === icon}
            onPress={() => setIcon(option)}
          >
            <Icon name={option} color={option === icon ? 'link' : 'muted'} size={22} />
          </GridOption>
        ))}
      </View>
    </Sheet>
  );
}

interface GridOptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: JSX.Element;
}

function GridOption({ label, isSelected, onPress, children }: GridOptionProps): JSX.Element {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="h-12 w-[14.28%] items-center justify-center active:opacity-70"
    >
      <View
        className={`h-11 w-11 items-center justify-center rounded-full border-2 ${isSelected ? 'border-link' : 'border-transparent'}`}
      >
        {children}
      </View>
    </Pressable>
  );
}
