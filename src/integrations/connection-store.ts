import { createStore } from 'zustand/vanilla';
import { omit } from 'es-toolkit';
import type { ValueObject } from '../macro/values/value';
import type { Database, Keystore } from '../platform/core';
import { DocumentCollection } from '../storage/document-collection';
import type { ServiceAccount } from './auth/service-account';
import type { Credentials } from './connector';

export interface Token {
  /** accessToken, and any further placeholders that the exchange saved. */
  values: ValueObject;
  refreshToken?: string;
  expiresAtMs?: number;
}

/** The part of a connection that lives in the keystore. */
export interface Connection {
  credentials: Credentials;
  token?: Token;
  /** Replaces the OAuth sign-in. */
  serviceAccount?: ServiceAccount;
  /** The certificate that the user approved for a server of their own. */
  trustedFingerprint?: string;
}

/** The part that lives in the database. */
export interface ConnectionRecord {
  /** `expired`: the service refused the credentials when they were last used. */
  status: 'connected' | 'expired';
  credentialAlias: string;
  accountName?: string;
}

export type ConnectionRecords = Record<string, ConnectionRecord | undefined>;

/** Connections by connector id. It loads no connector definition. */
export class ConnectionStore {
  readonly records = createStore<ConnectionRecords>(() => ({}));
  private readonly documents: DocumentCollection<ConnectionRecord>;
  /** One object for each connection, so that concurrent steps share its token. */
  private readonly connections = new Map<string, Promise<Connection | undefined>>();

  constructor(
    database: Database,
    private readonly keystore: Keystore,
  ) {
    this.documents = new DocumentCollection(database, 'integrations');
  }

  async loadRecords(): Promise<void> {
    this.records.setState(Object.fromEntries(await this.documents.listDocuments()));
  }

  findConnection(connectorId: string): Promise<Connection | undefined> {
    const connection = this.connections.get(connectorId) ?? this.readConnection(connectorId);
    this.connections.set(connectorId, connection);
    connection.catch(() => this.connections.delete(connectorId));
    return connection;
  }

  async saveConnection(
    connectorId: string,
    connection: Connection,
    accountName?: string,
  ): Promise<void> {
    const credentialAlias = getAlias(connectorId);
    await this.keystore.setSecret(credentialAlias, JSON.stringify(connection));
    this.connections.set(connectorId, Promise.resolve(connection));
    await this.saveRecord(connectorId, { status: 'connected', credentialAlias, accountName });
  }

  /** Does nothing for a connection that was never saved, or was replaced or deleted meanwhile. */
  async saveToken(connectorId: string, connection: Connection): Promise<void> {
    if ((await this.findConnection(connectorId)) === connection) {
      await this.keystore.setSecret(getAlias(connectorId), JSON.stringify(connection));
    }
  }

  /** As saveToken, it affects only the connection that is in force. */
  async saveStatus(
    connectorId: string,
    connection: Connection,
    status: ConnectionRecord['status'],
  ): Promise<void> {
    const isCurrent = (await this.findConnection(connectorId)) === connection;
    const record = this.records.getState()[connectorId];
    if (isCurrent && record && record.status !== status) {
      await this.saveRecord(connectorId, { ...record, status });
    }
  }

  async deleteConnection(connectorId: string): Promise<void> {
    this.connections.set(connectorId, Promise.resolve(undefined));
    await this.keystore.deleteSecret(getAlias(connectorId));
    await this.documents.deleteDocument(connectorId);
    this.records.setState((records) => omit(records, [connectorId]), true);
  }

  private async readConnection(connectorId: string): Promise<Connection | undefined> {
    const json = await this.keystore.getSecret(getAlias(connectorId));
    return json === null ? undefined : (JSON.parse(json) as Connection);
  }

  private async saveRecord(connectorId: string, record: ConnectionRecord): Promise<void> {
    await this.documents.saveDocument(connectorId, record);
    this.records.setState({ [connectorId]: record });
  }
}

function getAlias(connectorId: string): string {
  return `integration.${connectorId}`;
}
