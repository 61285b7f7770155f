import type { Database, SqlStatement } from '../platform/core';

/** At three bytes a character, a chunk stays under the 1 MB that an Android cursor row can hold. */
const CHUNK_LENGTH = 250_000;

/** A document is deleted together with the macro or run that owns it. */
export interface DocumentOwner {
  macroId?: string;
  runId?: string;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const endsInHighSurrogate = /[\uD800-\uDBFF]/.test(text.charAt(start + CHUNK_LENGTH - 1));
    const end = start + CHUNK_LENGTH - (endsInHighSurrogate ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** JSON documents of any size, by key, for data that no query filters or sorts. */
export class DocumentCollection<Document> {
  constructor(
    private readonly database: Database,
    private readonly collection: string,
  ) {}

  async findDocument(key: string): Promise<Document | null> {
    return (await this.queryDocuments('AND key = ?', [key])).get(key) ?? null;
  }

  listDocuments(): Promise<Map<string, Document>> {
    return this.queryDocuments('', []);
  }

  saveDocument(key: string, document: Document, owner?: DocumentOwner): Promise<void> {
    return this.database.executeTransaction(this.buildSaveStatements(key, document, owner));
  }

  deleteDocument(key: string): Promise<void> {
    return this.database.executeTransaction([this.buildDeleteStatement(key)]);
  }

  buildSaveStatements(
    key: string,
    document: Document,
    { macroId, runId }: DocumentOwner = {},
  ): SqlStatement[] {
    const parameterRows = splitIntoChunks(JSON.stringify(document)).map((chunk, chunkIndex) => [
      this.collection,
      key,
      chunkIndex,
      chunk,
      macroId ?? null,
      runId ?? null,
    ]);
    return [
      this.buildDeleteStatement(key),
      {
        sql: 'INSERT INTO documents (collection, key, chunk_index, content, macro_id, run_id) VALUES (?, ?, ?, ?, ?, ?)',
        parameterRows,
      },
    ];
  }

  buildDeleteStatement(key: string): SqlStatement {
    return {
      sql: 'DELETE FROM documents WHERE collection = ? AND key = ?',
      parameterRows: [[this.collection, key]],
    };
  }

  private async queryDocuments(
    condition: string,
    parameters: string[],
  ): Promise<Map<string, Document>> {
    const rows = await this.database.queryRows<{ key: string; content: string }>(
      `SELECT key, content FROM documents WHERE collection = ? ${condition} ORDER BY key, chunk_index`,
      [this.collection, ...parameters],
    );
    const texts = new Map<string, string>();
    rows.forEach(({ key, content }) => texts.set(key, (texts.get(key) ?? '') + content));
    return new Map([...texts].map(([key, text]) => [key, JSON.parse(text) as Document]));
  }
}
