import { useRef, useState, type JSX } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { listUsableProviderIds, type ProviderId } from '../../ai/provider-settings';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/Snackbar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslate } from '../../hooks/useTranslate';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useAiSettings } from '../ai-settings/useAiSettings';
import { PendingAnswer, SupersededDraft, UserBubble } from './ChatBubbles';
import { Composer } from './Composer';
import { DraftCard } from './DraftCard';
import { Introduction } from './Introduction';
import { ProviderSelector } from './ProviderSelector';
import { useConversation } from './useConversation';
import { useDraftAcceptance } from './useDraftAcceptance';

function NoProviderState(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={translate('assistant.title')} />}>
      <EmptyState
        icon="sparkles"
        title={translate('assistant.noProvider.title')}
        message={translate('assistant.noProvider.message')}
        action={{
          label: translate('assistant.noProvider.action'),
          onPress: () => navigation.navigate('AiSettings'),
        }}
      />
    </Screen>
  );
}

export function AssistantScreen(): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const settings = useAiSettings();
  const { assistant, turns, pending, sendMessage, cancelPending, setTurns } = useConversation();
  const [text, setText] = useState('');
  const [chosenId, setChosenId] = useState<ProviderId | null>(null);
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);
  const releaseGuard = useUnsavedChangesGuard(turns.length > 0 || pending !== null || text !== '');
  const { acceptDraft, isAccepting } = useDraftAcceptance(assistant, releaseGuard);
  const usableIds = listUsableProviderIds(settings);
  const providerId = [chosenId, settings.defaultProviderId, usableIds[0]].find(
    (id) => id && usableIds.includes(id),
  );
  if (!providerId) {
    return <NoProviderState />;
  }

  function editPendingMessage(message: string): void {
    cancelPending();
    setText(message);
    inputRef.current?.focus();
  }

  function discardDraft(): void {
    setTurns([]);
    showSnackbar({ message: translate('assistant.discarded'), onUndo: () => setTurns(turns) });
  }

  const isEmpty = turns.length === 0 && !pending;
  return (
    <Screen
      body="fixed"
      footerVariant="plain"
      header={
        <Header
          title={translate('assistant.title')}
          actions={<ProviderSelector value={providerId} onChange={setChosenId} />}
        />
      }
      footer={
        <Composer
          inputRef={inputRef}
          text={text}
          isRefining={turns.length > 0}
          onChangeText={setText}
          onSend={() => {
            void sendMessage(text.trim(), providerId);
            setText('');
          }}
          onStop={
            pending && 'phase' in pending ? () => editPendingMessage(pending.message) : undefined
          }
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-3 px-4 pb-3 pt-1"
        onContentSizeChange={() => isEmpty || scrollRef.current?.scrollToEnd({ animated: false })}
      >
        {isEmpty && <Introduction providerId={providerId} onPickExample={setText} />}
        {turns.map(({ message, draft }, index) => (
          <View key={draft.macro.id} className="gap-3">
            <UserBubble message={message} />
            {index < turns.length - 1 ? (
              <SupersededDraft draft={draft} />
            ) : (
              <DraftCard
                draft={draft}
                previous={turns[index - 1]?.draft}
                hasButtons={!pending}
                isAccepting={isAccepting}
                onAccept={() => acceptDraft(draft)}
                onRefine={() => inputRef.current?.focus()}
                onDiscard={discardDraft}
              />
            )}
          </View>
        ))}
        {pending && (
          <>
            <UserBubble message={pending.message} />
            <PendingAnswer
              pending={pending}
              onRetry={() => void sendMessage(pending.message, providerId)}
              onEdit={() => editPendingMessage(pending.message)}
            />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
