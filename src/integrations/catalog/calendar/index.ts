import type { Connector } from '../../connector-schema';
import { calendly } from './calendly';
import { googleCalendar } from './google-calendar';
import { outlookCalendar } from './outlook-calendar';

export const calendarConnectors: Connector[] = [calendly, googleCalendar, outlookCalendar];
