import type { Communication, Contact } from '../../../src/platform/device-communication';
import { PlatformError } from '../../../src/platform/platform-error';
import type { DeviceSimulator } from './device-simulator';

export function createCommunication(device: DeviceSimulator): Communication {
  const { state } = device;
  let rowCount = 0;
  return {
    async sendSms(phoneNumber, text, simSlotIndex) {
      if (simSlotIndex !== null && simSlotIndex > 0) {
        throw new PlatformError('SIM_NOT_FOUND', `Slot ${simSlotIndex} has no SIM.`);
      }
      if (!state.getState().hasSignal) {
        throw new PlatformError('SMS_FAILED', 'Result code 4');
      }
      device.addHistory(`SMS to ${phoneNumber}: ${text}`);
    },
    startCall: async (phoneNumber) => device.addHistory(`Call to ${phoneNumber}`),
    async startActivity(request) {
      device.assertCanStartActivity();
      state.setState(({ startedActivities }) => ({
        startedActivities: [...startedActivities, request],
      }));
      device.addHistory(
        `Started ${request.action} ${request.uri ?? JSON.stringify(request.extras)}`,
      );
    },
    async findContacts(field, query, limit) {
      const listValues = ({ name, phones, emails }: Contact): string[] =>
        ({ name: [name], phone: phones, email: emails })[field];
      return state
        .getState()
        .contacts.filter((contact) =>
          listValues(contact).some((value) => value.toLowerCase().includes(query.toLowerCase())),
        )
        .slice(0, limit);
    },
    async createContact({ name, phone, email }) {
      const contact = {
        id: String(++rowCount),
        name,
        phones: [phone].filter(Boolean),
        emails: [email].filter(Boolean),
      };
      state.setState(({ contacts }) => ({ contacts: [...contacts, contact] }));
      return contact.id;
    },
    listCalendars: async () => [
      { id: '1', name: 'Holidays', isPrimary: false, isWritable: false },
      { id: '2', name: 'Personal', isPrimary: true, isWritable: true },
    ],
    listOccurrences: async (startEpochMs, endEpochMs) =>
      state
        .getState()
        .calendarEvents.filter(
          (event) => event.endEpochMs >= startEpochMs && event.startEpochMs <= endEpochMs,
        )
        .sort((left, right) => left.startEpochMs - right.startEpochMs),
    async createEvent({ timeZone, reminderMinutes, ...fields }) {
      const event = { ...fields, eventId: String(++rowCount), isRepeating: false };
      state.setState(({ calendarEvents }) => ({ calendarEvents: [...calendarEvents, event] }));
      return event.eventId;
    },
    async deleteEvent(eventId, startEpochMs) {
      const { calendarEvents } = state.getState();
      const remainingEvents = calendarEvents.filter(
        (event) =>
          event.eventId !== eventId ||
          (startEpochMs !== null && event.startEpochMs !== startEpochMs),
      );
      state.setState({ calendarEvents: remainingEvents });
      return remainingEvents.length < calendarEvents.length;
    },
    async getNextAlarm() {
      const epochMs = state.getState().nextAlarmEpochMs;
      return epochMs === null ? null : { epochMs, packageName: 'com.android.deskclock' };
    },
  };
}
