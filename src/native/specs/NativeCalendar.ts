import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';
import type { CalendarAccount, CalendarOccurrence } from '../../platform/device-communication';

export interface Spec extends TurboModule {
  listCalendars(): Promise<CalendarAccount[]>;
  listOccurrences(startEpochMs: number, endEpochMs: number): Promise<CalendarOccurrence[]>;
  /** event is a NewCalendarEvent. */
  createEvent(event: CodegenTypes.UnsafeObject): Promise<string>;
  deleteEvent(eventId: string): Promise<boolean>;
  cancelOccurrence(eventId: string, startEpochMs: number): Promise<boolean>;
  getNextAlarm(): Promise<{ epochMs: number; packageName: string } | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TapwrenCalendar');
