import { createContext, useCallback, useContext, useState, type JSX, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useTranslate } from '../hooks/useTranslate';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to false on Cancel, system Back or a tap outside the dialog. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor.');
  }
  return confirm;
}

/** Shows confirmation requests one at a time, in the order made. */
export function ConfirmProvider({ children }: { children: ReactNode }): JSX.Element {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
    [],
  );
  const [request] = requests;
  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          {...request}
          onAnswer={(isConfirmed) => {
            setRequests((queue) => queue.filter((queued) => queued !== request));
            request.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }): JSX.Element {
  const translate = useTranslate();
  const keyboardHeight = useKeyboardHeight();
  return (
    <ModalLayer onClose={() => onAnswer(false)} className="justify-center px-6 pb-14">
      <View
        role="alertdialog"
        aria-label={title}
        className="w-full max-w-[400px] shrink gap-5 rounded-3xl bg-card p-5"
        style={{ marginBottom: keyboardHeight }}
      >
        <ScrollView>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? (
            <Text color="muted" className="mt-2">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={cancelLabel ?? translate('common.cancel')}
            variant="neutral"
            onPress={() => onAnswer(false)}
            className="min-w-[45%] max-w-full grow"
          />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            className="min-w-[45%] max-w-full grow"
          />
        </View>
      </View>
    </ModalLayer>
  );
}
