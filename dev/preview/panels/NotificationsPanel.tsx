import { useState, type JSX } from 'react';
import { useStore } from 'zustand';
import { Panel } from '../Panel';
import type { PreviewProps } from '../preview-props';

const FIELD_LABELS = {
  appName: 'From app',
  title: 'Notification title',
  text: 'Notification text',
};

export function NotificationsPanel({ platform: { simulatedDevice } }: PreviewProps): JSX.Element {
  const { notifications, macroNotifications, reminders } = useStore(simulatedDevice.state);
  const [draft, setDraft] = useState({
    appName: 'Chat',
    title: 'Anna',
    text: 'Are you on your way?',
  });
  return (
    <Panel title={`Notifications (${notifications.length + macroNotifications.length})`}>
      {(['appName', 'title', 'text'] as const).map((name) => (
        <label key={name}>
          {FIELD_LABELS[name]}
          <input
            style={{ width: 170 }}
            value={draft[name]}
            onChange={(event) => setDraft({ ...draft, [name]: event.target.value })}
          />
        </label>
      ))}
      <button onClick={() => simulatedDevice.postNotification(draft)}>Post notification</button>
      {macroNotifications.map(({ id, title, text, buttons, tapMacroReference }) => (
        <div key={id}>
          Tapwren · {title}: {text}{' '}
          {[
            ...buttons,
            ...(tapMacroReference ? [{ label: title, macroReference: tapMacroReference }] : []),
          ].map((button, index) => (
            <button key={index} onClick={() => simulatedDevice.tapNotificationButton(id, button)}>
              {button.label}
            </button>
          ))}
        </div>
      ))}
      {notifications.map(({ key, appName, title, text }) => (
        <div key={key}>
          {appName} · {title}: {text}
        </div>
      ))}
      {reminders.map(({ content, epochMs }) => (
        <div key={content.id}>
          Reminder at {new Date(epochMs).toLocaleString()}: {content.title}
        </div>
      ))}
    </Panel>
  );
}
