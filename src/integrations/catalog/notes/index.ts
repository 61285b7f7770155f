import type { Connector } from '../../connector-schema';
import { notion } from './notion';
import { oneNote } from './one-note';
import { raindrop } from './raindrop';

export const noteConnectors: Connector[] = [notion, oneNote, raindrop];
