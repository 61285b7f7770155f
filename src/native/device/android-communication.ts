import type { Communication } from '../../platform/device-communication';
import { callCancellable } from '../call-cancellable';
import NativeCalendar from '../specs/NativeCalendar';
import NativeContacts from '../specs/NativeContacts';
import NativeMessaging from '../specs/NativeMessaging';

export const androidCommunication: Communication = {
  sendSms: (phoneNumber, text, simSlotIndex, signal) =>
    callCancellable(
      signal,
      (requestId) => NativeMessaging.sendSms(requestId, phoneNumber, text, simSlotIndex ?? -1),
      (requestId) => NativeMessaging.cancelRequest(requestId),
    ),
  startCall: (phoneNumber, usesSpeaker) => NativeMessaging.startCall(phoneNumber, usesSpeaker),
  startActivity: ({ action, uri, extras }) => NativeMessaging.startActivity(action, uri, extras),
  findContacts: (field, query, limit) => NativeContacts.findContacts(field, query, limit),
  createContact: ({ name, phone, email, company }) =>
    NativeContacts.createContact(name, phone, email, company),
  listCalendars: () => NativeCalendar.listCalendars(),
  listOccurrences: (startEpochMs, endEpochMs) =>
    NativeCalendar.listOccurrences(startEpochMs, endEpochMs),
  createEvent: (event) => NativeCalendar.createEvent(event),
  deleteEvent: (eventId, startEpochMs) =>
    startEpochMs === null
      ? NativeCalendar.deleteEvent(eventId)
      : NativeCalendar.cancelOccurrence(eventId, startEpochMs),
  getNextAlarm: () => NativeCalendar.getNextAlarm(),
};
