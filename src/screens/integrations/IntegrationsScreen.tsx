import type { JSX } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useTranslate } from '../../hooks/useTranslate';

export function IntegrationsScreen(): JSX.Element {
  const translate = useTranslate();
  return <Screen header={<Header variant="large" title={translate('tabs.integrations')} />} />;
}
