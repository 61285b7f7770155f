import type { JSX } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ListRow, type ListRowProps } from './ListRow';

function SwitchTrack({ value }: { value: boolean }): JSX.Element {
  const isMotionReduced = useReducedMotion();
  return (
    <View className={`h-7 w-[46px] rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-field'}`}>
      <Animated.View
        style={{
          width: 22,
          transform: [{ translateX: value ? 18 : 0 }],
          transitionProperty: 'transform',
          transitionDuration: isMotionReduced ? 0 : 140,
        }}
      >
        <View
          className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-on-primary' : 'bg-faint'}`}
        />
      </Animated.View>
    </View>
  );
}

export interface SwitchProps {
  /** Read by TalkBack. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled = false }: SwitchProps): JSX.Element {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`h-12 w-12 items-end justify-center active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <SwitchTrack value={value} />
    </Pressable>
  );
}

export type SwitchRowProps = Omit<SwitchProps, 'label'> &
  Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tileColor'>;

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): JSX.Element {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchTrack value={value} />}
    />
  );
}
