import { useCallback, useState, type JSX } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChoiceSheet, type Choice } from '../../components/ChoiceSheet';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { RunStatus } from '../../macro/run';
import { STATUS_STYLES } from './run-status';

const STATUSES: RunStatus[] = ['failed', 'ok', 'stopped', 'running', 'queued', 'paused'];

export interface RunFilterValues {
  macroId?: string;
  status?: RunStatus;
}

interface FilterChipProps<Value> {
  title: string;
  options: Choice<Value | undefined>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function FilterChip<Value>(props: FilterChipProps<Value>): JSX.Element {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...props} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export interface RunFiltersProps extends RunFilterValues {
  onChange: (values: RunFilterValues) => void;
}

export function RunFilters({ macroId, status, onChange }: RunFiltersProps): JSX.Element {
  const translate = useTranslate();
  const { macroRepository } = useRuntime();
  const { data: macros = [] } = useAsyncData(
    useCallback(() => macroRepository.listSummaries(), [macroRepository]),
    macroRepository.subscribeToChanges,
  );
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4 pb-1">
      <FilterChip<string>
        title={translate('logs.filter.macro')}
        value={macroId}
        onChange={(value) => onChange({ macroId: value, status })}
        options={[
          { value: undefined, label: translate('logs.filter.allMacros') },
          ...macros.map(({ id, name, icon, color }) => ({
            value: id,
            label: name,
            icon,
            tileColor: color,
          })),
        ]}
      />
      <FilterChip<RunStatus>
        title={translate('logs.filter.status')}
        value={status}
        onChange={(value) => onChange({ macroId, status: value })}
        options={[
          { value: undefined, label: translate('logs.filter.anyStatus'), icon: 'list-filter' },
          ...STATUSES.map((value) => ({
            value,
            label: translate(`runStatus.${value}`),
            icon: STATUS_STYLES[value].icon,
          })),
        ]}
      />
    </View>
  );
}
