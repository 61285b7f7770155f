import type { JSX } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import type { DebugSnapshot } from './useDebugRun';

export interface DebugControlsProps {
  snapshot: DebugSnapshot | null;
  onStart(isDry: boolean): void;
}

export function DebugControls({ snapshot, onStart }: DebugControlsProps): JSX.Element {
  const translate = useTranslate();
  const { runs } = useRuntime();
  if (!snapshot?.isActive) {
    return (
      <>
        <Button
          icon="flask-conical"
          label={translate('debugger.startDry')}
          variant="neutral"
          onPress={() => onStart(true)}
          className="flex-1"
        />
        <Button
          icon="bug"
          label={translate(snapshot ? 'debugger.restart' : 'debugger.start')}
          onPress={() => onStart(false)}
          className="flex-1"
        />
      </>
    );
  }
  const { run, session, pause } = snapshot;
  return (
    <View className="flex-1 flex-row flex-wrap gap-2">
      <Button
        icon="square"
        label={translate('common.stop')}
        variant="danger"
        onPress={() => runs.stopRun(run.id)}
        className="grow"
      />
      <Button
        icon="redo-dot"
        label={translate('debugger.step')}
        variant="neutral"
        isDisabled={!pause}
        onPress={() => session.stepOver()}
        className="grow"
      />
      <Button
        icon={pause ? 'play' : 'pause'}
        label={translate(pause ? 'debugger.continue' : 'debugger.pause')}
        onPress={() => (pause ? session.continueRun() : session.stepInto())}
        className="min-w-[120px] grow"
      />
    </View>
  );
}
