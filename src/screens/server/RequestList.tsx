import { millisecondsInDay } from 'date-fns/constants';
import type { JSX } from 'react';
import { useStore } from 'zustand';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowContent, RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { formatDay, formatTime } from '../../i18n/format';

export function RequestList(): JSX.Element | null {
  const translate = useTranslate();
  const { nowMs, timeZone } = useCurrentTime();
  const { config, requests } = useStore(useRuntime().server.localServer.state);
  if (!config.isEnabled && requests.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={translate('server.requests')} />
      <RowGroup>
        {requests.length === 0 && (
          <RowContent>
            <Text color="muted">{translate('server.requests.empty')}</Text>
          </RowContent>
        )}
        {requests.map(
          ({ id, text, isRefused, clientAddress: address, epochMs, repeatCount: count }) => (
            <ListRow
              key={id}
              leading={
                <Icon
                  name={isRefused ? 'shield-x' : 'circle-check'}
                  color={isRefused ? 'danger' : 'success'}
                  size={20}
                />
              }
              title={text}
              subtitle={
                count > 1 ? translate('server.request.repeated', { address, count }) : address
              }
              value={
                <Text variant="caption" color="muted">
                  {nowMs - epochMs < millisecondsInDay
                    ? formatTime(epochMs, { timeZone })
                    : formatDay(epochMs, nowMs, { timeZone })}
                </Text>
              }
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
