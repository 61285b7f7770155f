import type { JSX } from 'react';
import { Modal } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { parseUrl } from '../../network/url';
import type { SignInViewProps } from '../../platform/integrations';

export interface SignInModalProps {
  service: string;
  page: SignInViewProps;
  onClose(): void;
}

export function SignInModal({ service, page, onClose }: SignInModalProps): JSX.Element {
  const translate = useTranslate();
  const { View: SignInView } = useRuntime().platform.signIn;
  const title = translate('integrations.signIn.title', { service });
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Screen
        body="fullWidth"
        header={
          <Header
            variant="close"
            title={title}
            subtitle={parseUrl(page.url).host}
            onBack={onClose}
          />
        }
      >
        <SignInView {...page} />
      </Screen>
    </Modal>
  );
}
