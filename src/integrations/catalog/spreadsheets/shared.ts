import type { Operation } from '../../connector-schema';

export const BASE_TABLE: Operation['params'] = { baseId: 'id', tableId: 'id' };
export const DOCUMENT_TABLE: Operation['params'] = { documentId: 'id', tableId: 'id' };
/** Selects the rows whose column has a value. */
export const ROW_MATCH: Operation['params'] = { column: 'id', value: 'text' };
export const SAMPLE_FIELDS = { Name: 'Coffee', Amount: 3.5 };
