import { useCallback, useState, type JSX } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice, type NoticeProps } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncData } from '../../hooks/useAsyncData';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { getErrorMessage } from '../../i18n/user-error';
import { describeLicense, useLicense } from './useLicense';

const BENEFITS = [
  { name: 'everything', icon: 'workflow', color: 'blue' },
  { name: 'once', icon: 'infinity', color: 'emerald' },
  { name: 'private', icon: 'shield-check', color: 'indigo' },
] as const;
const LICENSE_TONES = {
  purchased: 'success',
  unlisted: 'info',
  trial: 'info',
  expired: 'warning',
} as const;

export function UnlockScreen(): JSX.Element {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const { billing, platform, settings } = useRuntime();
  const license = useLicense();
  const isPending = useStore(settings, (state) => state.isPurchasePending);
  const price = useAsyncData(useCallback(() => platform.store.queryPrice(), [platform]));
  const [activeRequest, setActiveRequest] = useState<'purchase' | 'restore' | null>(null);
  const [notice, setNotice] = useState<NoticeProps | null>(null);
  const isPurchased = license.status === 'purchased';

  async function sendRequest(request: 'purchase' | 'restore'): Promise<void> {
    setActiveRequest(request);
    setNotice(null);
    try {
      if ((await billing.unlock[request]()) === false) {
        setNotice({ message: translate('billing.nothingToRestore') });
      }
    } catch (error) {
      setNotice({ tone: 'danger', message: getErrorMessage(error) });
    } finally {
      setActiveRequest(null);
    }
  }

  const purchaseButtons = (
    <View className="flex-1 gap-1">
      <Button
        label={
          price.data
            ? translate('billing.unlockFor', { price: price.data })
            : translate('billing.unlock')
        }
        isBusy={activeRequest === 'purchase'}
        isDisabled={isPending || activeRequest === 'restore'}
        onPress={() => sendRequest('purchase')}
      />
      <Button
        label={translate('billing.restore')}
        variant="plain"
        isBusy={activeRequest === 'restore'}
        isDisabled={activeRequest === 'purchase'}
        onPress={() => sendRequest('restore')}
      />
    </View>
  );

  return (
    <Screen
      header={<Header variant="close" title="" />}
      footerVariant="plain"
      footer={
        isPurchased ? (
          <Button label={translate('common.done')} onPress={navigation.goBack} className="flex-1" />
        ) : (
          purchaseButtons
        )
      }
    >
      <View className="items-center gap-3 pb-4">
        <View className="h-20 w-20 items-center justify-center rounded-3xl bg-primary">
          <Icon name={isPurchased ? 'badge-check' : 'lock-open'} color="on-primary" size={40} />
        </View>
        <Text role="heading" variant="display" className="text-center">
          {translate(isPurchased ? 'billing.thanks' : 'billing.unlock')}
        </Text>
        <View>
          <Badge tone={LICENSE_TONES[license.status]} label={describeLicense(license, translate)} />
        </View>
      </View>
      {notice && <Notice {...notice} />}
      {isPending && <Notice message={translate('billing.pending')} />}
      <RowGroup>
        {BENEFITS.map(({ name, icon, color }) => (
          <ListRow
            key={name}
            icon={icon}
            tileColor={color}
            title={translate(`billing.${name}Title`)}
            subtitle={translate(`billing.${name}Text`)}
          />
        ))}
      </RowGroup>
      {!isPurchased && (
        <Text variant="caption" color="muted" className="px-2 text-center">
          {translate('billing.afterTrial')}
        </Text>
      )}
    </Screen>
  );
}
