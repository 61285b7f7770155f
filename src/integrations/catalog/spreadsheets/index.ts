import type { Connector } from '../../connector-schema';
import { airtable } from './airtable';
import { baserow } from './baserow';
import { coda } from './coda';
import { googleSheets } from './google-sheets';
import { grist } from './grist';
import { microsoftExcel } from './microsoft-excel';
import { ninox } from './ninox';
import { nocodb } from './nocodb';
import { seaTable } from './sea-table';
import { sheetDb } from './sheet-db';
import { smartsheet } from './smartsheet';
import { supabase } from './supabase';
import { teable } from './teable';

export const spreadsheetConnectors: Connector[] = [
  airtable,
  baserow,
  coda,
  googleSheets,
  grist,
  microsoftExcel,
  ninox,
  nocodb,
  seaTable,
  sheetDb,
  smartsheet,
  supabase,
  teable,
];
