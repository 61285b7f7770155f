import { strFromU8 } from 'fflate';
import { createStore } from 'zustand/vanilla';
import { validateVariableName } from '../../engine/variables/variable-store';
import type { FilesFeature } from '../../files/files-feature';
import { joinPath, sanitizeFileName } from '../../files/user-path';
import { translate } from '../../i18n/i18n';
import { UserError } from '../../i18n/user-error';
import { LIMITS } from '../../macro/limits';
import type { Value } from '../../macro/values/value';
import { measureValue } from '../../macro/values/value-copy';
import { truncateText } from '../../macro/values/value-preview';
import { LAN_ITEM_KINDS, type LanItem } from '../../platform/lan';
import type { CoreServices } from '../../runtime/core-services';
import { logWarning } from '../../runtime/run-alerts';
import { DocumentCollection } from '../../storage/document-collection';
import type { PairedDevice } from './lan-devices';
import { MAX_DATA_BYTES, type LanMessages } from './lan-messages';

export const RECEIVED_DIRECTORY = 'Received';
const MAX_ENTRY_COUNT = 30;

export interface InboxEntry {
  id: string;
  kind: 'macro' | 'variable';
  name: string;
  deviceName: string;
  epochMs: number;
}

function parseValue(text: string): Value {
  try {
    const value = JSON.parse(text) as Value;
    measureValue(value);
    return value;
  } catch {
    throw new UserError('lan.error.unreadable');
  }
}

/** Stores what paired devices send. A macro or a variable changes nothing until the user accepts it. */
export class LanInbox {
  /** Newest first. */
  readonly state = createStore<{ entries: InboxEntry[] }>(() => ({ entries: [] }));
  private readonly entries: DocumentCollection<InboxEntry>;
  private readonly contents: DocumentCollection<string>;

  constructor(
    private readonly core: CoreServices,
    private readonly files: FilesFeature,
    private readonly messages: LanMessages,
  ) {
    this.entries = new DocumentCollection(core.platform.database, 'lanInbox');
    this.contents = new DocumentCollection(core.platform.database, 'lanInboxContent');
  }

  async loadEntries(): Promise<void> {
    const entries = [...(await this.entries.listDocuments()).values()];
    this.state.setState({ entries: entries.sort((left, right) => right.epochMs - left.epochMs) });
  }

  /** Returns the user path of a file, and null for any other item. */
  async storeItem(
    device: PairedDevice,
    { kind, name, sizeBytes }: LanItem,
    localPath: string,
  ): Promise<string | null> {
    if (!LAN_ITEM_KINDS.includes(kind) || (kind === 'data' && sizeBytes > MAX_DATA_BYTES)) {
      throw new UserError('lan.error.unreadable');
    }
    if (kind === 'file') {
      const path = await this.files.withFiles((writer) =>
        writer.commitFile(
          localPath,
          joinPath(RECEIVED_DIRECTORY, sanitizeFileName(name)),
          'keepBoth',
        ),
      );
      if (!this.messages.postMessage({ kind, device, topic: '', data: null, path })) {
        this.showAlert(device, name);
      }
      return path;
    }
    const text = strFromU8(await this.core.platform.fileSystem.readLocalFile(localPath));
    if (kind === 'data') {
      this.messages.postMessage({ kind, device, topic: name, data: parseValue(text), path: null });
    } else {
      await this.addEntry(device, kind, name, text);
    }
    return null;
  }

  async readContent(entryId: string): Promise<string> {
    const text = await this.contents.findDocument(entryId);
    if (text === null) {
      throw new UserError('lan.error.unreadable');
    }
    return text;
  }

  async readVariable(entryId: string): Promise<Value> {
    return parseValue(await this.readContent(entryId));
  }

  /** Creates or replaces the global variable of the entry's name. */
  async acceptVariable({ id, name }: InboxEntry): Promise<void> {
    this.core.globals.store.setValue(name, await this.readVariable(id));
    await this.core.globals.flush();
    await this.deleteEntry(id);
  }

  async deleteEntry(entryId: string): Promise<void> {
    await this.core.platform.database.executeTransaction([
      this.entries.buildDeleteStatement(entryId),
      this.contents.buildDeleteStatement(entryId),
    ]);
    await this.loadEntries();
  }

  private async addEntry(
    device: PairedDevice,
    kind: InboxEntry['kind'],
    name: string,
    text: string,
  ): Promise<void> {
    const { database, clock } = this.core.platform;
    if (this.state.getState().entries.length >= MAX_ENTRY_COUNT) {
      throw new UserError('lan.error.inboxFull', { limit: MAX_ENTRY_COUNT });
    }
    if (kind === 'variable') {
      validateVariableName(name);
      parseValue(text);
    }
    const entry: InboxEntry = {
      id: this.core.createId(),
      kind,
      name: truncateText(name, LIMITS.macroNameLength),
      deviceName: device.name,
      epochMs: clock.getEpochMs(),
    };
    await database.executeTransaction([
      ...this.entries.buildSaveStatements(entry.id, entry),
      ...this.contents.buildSaveStatements(entry.id, text),
    ]);
    await this.loadEntries();
    this.showAlert(device, entry.name);
  }

  private showAlert(device: PairedDevice, itemName: string): void {
    const { appAlerts, appLifecycle } = this.core.platform;
    if (!appLifecycle.isInForeground()) {
      const title = translate('lan.transfer.received', { name: device.name });
      appAlerts
        .showAlert({ id: 'lanReceived', title, text: itemName, link: 'tapwren://server' })
        .catch(logWarning);
    }
  }
}
