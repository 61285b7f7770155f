export type Contact = { id: string; name: string; phones: string[]; emails: string[] };

export type NewContact = { name: string; phone: string; email: string; company: string };

export type CalendarAccount = { id: string; name: string; isPrimary: boolean; isWritable: boolean };

/** The times of an all-day event are midnights in UTC, and its end is exclusive. */
export type CalendarEventFields = {
  calendarId: string;
  title: string;
  location: string;
  description: string;
  startEpochMs: number;
  endEpochMs: number;
  isAllDay: boolean;
};

/** One occurrence. All occurrences of a repeating event share eventId. */
export type CalendarOccurrence = CalendarEventFields & { eventId: string; isRepeating: boolean };

export type NewCalendarEvent = CalendarEventFields & {
  timeZone: string;
  reminderMinutes: number | null;
};

/** An intent for another app's activity. A number in extras is sent as an int. */
export type ActivityRequest = {
  action: string;
  uri: string | null;
  extras: Record<string, string | number | boolean | number[]>;
};

export interface Communication {
  /**
   * Resolves once the network has accepted every part. simSlotIndex counts from 0, and null is the
   * default SIM. Rejects with SMS_FAILED, SMS_UNCONFIRMED or SIM_NOT_FOUND.
   */
  sendSms(
    phoneNumber: string,
    text: string,
    simSlotIndex: number | null,
    signal: AbortSignal,
  ): Promise<void>;
  /** Rejects with HARDWARE_MISSING. */
  startCall(phoneNumber: string, usesSpeaker: boolean): Promise<void>;
  /** Rejects with NO_MATCHING_APP or BACKGROUND_START_BLOCKED. */
  startActivity(request: ActivityRequest): Promise<void>;
  findContacts(field: 'name' | 'phone' | 'email', query: string, limit: number): Promise<Contact[]>;
  /** Returns the contact's id. */
  createContact(contact: NewContact): Promise<string>;
  listCalendars(): Promise<CalendarAccount[]>;
  /** Returns the occurrences that touch the range, earliest first. */
  listOccurrences(startEpochMs: number, endEpochMs: number): Promise<CalendarOccurrence[]>;
  /** Returns the eventId. */
  createEvent(event: NewCalendarEvent): Promise<string>;
  /**
   * Deletes the occurrence at startEpochMs of a repeating event, or with null the whole event.
   * Returns false when the event does not exist.
   */
  deleteEvent(eventId: string, startEpochMs: number | null): Promise<boolean>;
  getNextAlarm(): Promise<{ epochMs: number; packageName: string } | null>;
}
