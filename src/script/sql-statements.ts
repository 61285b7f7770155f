import { UserError } from '../i18n/user-error';

/** Stands for a template in the SQL text. SQLite ends a statement at NUL, so no SQL contains it. */
export const VALUE_MARKER = '\0';

/** SQLite's lexical classes: a comment, a quoted token, a word, white space or any one character. */
const TOKEN_PATTERN =
  /--[^\n]*|\/\*[^]*?(?:\*\/|$)|(?:'[^']*')+|(?:"[^"]*")+|(?:`[^`]*`)+|\[[^\]]*\]|[\w\u0080-\uffff][\w$\u0080-\uffff]*|[ \t\n\f\r]+|[^]/g;
const IGNORED_TOKEN_PATTERN = /^(--|\/\*|[ \t\n\f\r])/;

/** A list of what is allowed, because ATTACH, VACUUM INTO and several pragmas reach other files. */
const ALLOWED_STATEMENT_PATTERN =
  /^(EXPLAIN (QUERY PLAN )?)?(SELECT|WITH|VALUES|INSERT|REPLACE|UPDATE|DELETE|CREATE(?! VIRTUAL)|DROP|ALTER|ANALYZE|REINDEX|PRAGMA (TABLE_INFO|INDEX_LIST|INDEX_INFO|FOREIGN_KEY_LIST|USER_VERSION|INTEGRITY_CHECK)(?! \.))( |$)/;
const TRANSACTION_PATTERN = /^(BEGIN|COMMIT|END|ROLLBACK|SAVEPOINT|RELEASE)( |$)/;
const NATIVE_CODE_FUNCTIONS = ['load_extension', 'fts3_tokenizer'];

export interface SqlToken {
  text: string;
  /** White space or a comment precedes the token. */
  hasLeadingSpace: boolean;
  /** The number of markers before the token. */
  valueIndex: number;
}

function tokenizeSql(sql: string): SqlToken[] {
  const tokens: SqlToken[] = [];
  let valueIndex = 0;
  let hasLeadingSpace = false;
  for (const text of sql.match(TOKEN_PATTERN) ?? []) {
    const isIgnored = IGNORED_TOKEN_PATTERN.test(text);
    if (!isIgnored) {
      tokens.push({ text, hasLeadingSpace, valueIndex });
    }
    hasLeadingSpace = isIgnored;
    valueIndex += text.split(VALUE_MARKER).length - 1;
  }
  return tokens;
}

function joinKeywords(tokens: SqlToken[]): string {
  return tokens.map(({ text }) => text.toUpperCase()).join(' ');
}

/** The body of a trigger holds semicolons of its own, up to `; END`. */
function isInsideTrigger(tokens: SqlToken[]): boolean {
  return (
    /^CREATE (TEMP |TEMPORARY )?TRIGGER /.test(joinKeywords(tokens.slice(0, 4))) &&
    joinKeywords(tokens.slice(-2)) !== '; END'
  );
}

function validateToken({ text }: SqlToken, nextToken: SqlToken | undefined): void {
  if (/^['"`[]$/.test(text)) {
    throw new UserError('sql.error.unclosedQuote', { quote: text });
  }
  if (/^[?:@$#]$/.test(text)) {
    throw new UserError('sql.error.placeholder', { symbol: text });
  }
  if (/^["`[]/.test(text) && text.includes(VALUE_MARKER)) {
    throw new UserError('sql.error.variableInName');
  }
  const name = text.replace(/^['"`[]|['"`\]]$/g, '').toLowerCase();
  if (nextToken?.text === '(' && NATIVE_CODE_FUNCTIONS.includes(name)) {
    throw new UserError('sql.error.notAllowed', { statement: name });
  }
}

function validateStatement(tokens: SqlToken[]): void {
  tokens.forEach((token, index) => validateToken(token, tokens[index + 1]));
  const keywords = joinKeywords(tokens.slice(0, 6));
  if (keywords.startsWith(VALUE_MARKER)) {
    throw new UserError('sql.error.variableAsStatement');
  }
  if (TRANSACTION_PATTERN.test(keywords)) {
    throw new UserError('sql.error.transaction');
  }
  if (!ALLOWED_STATEMENT_PATTERN.test(keywords)) {
    const statement = joinKeywords(tokens.slice(0, 2)).replaceAll(VALUE_MARKER, '…');
    throw new UserError('sql.error.notAllowed', { statement });
  }
}

/** Splits sql, because Android runs only the first statement of a string. Throws for a refused one. */
export function parseStatements(sql: string): SqlToken[][] {
  const candidates: SqlToken[][] = [[]];
  for (const token of tokenizeSql(sql)) {
    const tokens = candidates.at(-1)!;
    if (token.text === ';' && !isInsideTrigger(tokens)) {
      candidates.push([]);
    } else {
      tokens.push(token);
    }
  }
  const statements = candidates.filter((tokens) => tokens.length > 0);
  if (statements.length === 0) {
    throw new UserError('error.required');
  }
  statements.forEach(validateStatement);
  return statements;
}
