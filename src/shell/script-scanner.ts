/** Marks where a value goes in the script that is scanned. */
export const VALUE_MARK = '\0';
const HEREDOC_DELIMITER = 'TAPWREN_HEREDOC';

export interface ScriptWord {
  /** Without its quotes. A value is VALUE_MARK, and an expansion is `$`. */
  text: string;
  /** The values written in the word itself. */
  valueIndexes: number[];
  /** The word holds a value or an expansion. */
  isDynamic: boolean;
}

export interface ScannedCommand {
  /** Without redirections. */
  words: ScriptWord[];
  /** Shared by the commands of a pipeline. Covers their redirections and here-documents. */
  pipeline: { isDynamic: boolean };
}

export interface ScannedScript {
  /** Each value is replaced by a reference to its shell variable, quoted for its position. */
  script: string;
  commands: ScannedCommand[];
  /** The values inside arithmetic expressions, subscripts and substring offsets. */
  arithmeticIndexes: number[];
  hasArithmetic: boolean;
}

interface Heredoc {
  delimiter: string;
  isQuoted: boolean;
  stripsTabs: boolean;
  pipeline: ScannedCommand['pipeline'];
}

export function getValueVariableName(index: number): string {
  return `tapwren_value_${index + 1}`;
}

function createWord(): ScriptWord {
  return { text: '', valueIndexes: [], isDynamic: false };
}

/**
 * Follows mksh's quoting far enough to know the context of each value. A value never becomes part
 * of the script's text, so a misread context can misquote a reference but cannot run the value.
 */
class ScriptScanner {
  readonly result: ScannedScript = {
    script: '',
    commands: [],
    arithmeticIndexes: [],
    hasArithmetic: false,
  };
  private position = 0;
  private valueCount = 0;
  private pendingHeredocs: Heredoc[] = [];

  constructor(private readonly source: string) {}

  /** Stops before terminator. */
  scanCommands(terminator?: ')' | '`'): void {
    let command = this.startCommand();
    let caseDepth = 0;
    while (this.hasInput() && !(this.isAt(terminator) && caseDepth === 0)) {
      const keyword = command.words.at(-1)?.text;
      if (this.copyMatch(/[ \t]+|\\\n/y)) {
        continue;
      } else if (this.isAt('#')) {
        this.skipComment();
      } else if (this.copyMatch(/\(\(/y)) {
        this.scanArithmetic(')', 2);
      } else if (this.copyMatch(/\(/y)) {
        this.scanParentheses(command, keyword?.endsWith('=') === true);
      } else if (this.copyMatch(/\)/y)) {
        // The words were a pattern of `case`, not a command.
        command.words.length = 0;
      } else if (this.copyMatch(/\d*<<(?!<)/y)) {
        this.scanHeredocOperator(command);
      } else if (this.copyMatch(/(\d*(<<<|[<>][>&|]?)|&>>?)[ \t]*/y)) {
        command.pipeline.isDynamic =
          this.scanWord(terminator).isDynamic || command.pipeline.isDynamic;
      } else if (
        command.words.some(({ text }) => text === '[[') &&
        keyword !== ']]' &&
        this.copyMatch(/&&|\|\|/y)
      ) {
        continue;
      } else if (this.copyMatch(/\|(?!\|)\s*/y)) {
        command = this.startCommand(command.pipeline);
      } else if (this.copyMatch(/\n/y)) {
        this.pendingHeredocs.splice(0).forEach((heredoc) => this.scanHeredocBody(heredoc));
        command = this.startCommand();
      } else if (this.copyMatch(/[;&|]+/y)) {
        command = this.startCommand();
      } else {
        const word = this.scanWord(terminator);
        const isFirstWord = command.words.length === 0;
        caseDepth += Number(isFirstWord && word.text === 'case');
        caseDepth -= Number(isFirstWord && word.text === 'esac' && caseDepth > 0);
        command.words.push(word);
        command.pipeline.isDynamic ||= word.isDynamic;
        if (this.isAt(terminator) && terminator === '`') {
          return;
        }
      }
    }
  }

  private scanParentheses(command: ScannedCommand, isArrayAssignment: boolean): void {
    const firstIndex = this.result.commands.length;
    this.scanCommands(')');
    this.copyMatch(/\)/y);
    const innerCommands = this.result.commands.slice(firstIndex);
    command.pipeline.isDynamic ||= innerCommands.some(({ pipeline }) => pipeline.isDynamic);
    if (isArrayAssignment && innerCommands[0]) {
      innerCommands[0].words.length = 0;
    }
  }

  private scanWord(terminator?: string): ScriptWord {
    const word = createWord();
    while (this.hasInput() && !this.isAt(terminator) && !/[ \t\n;&|<>()]/.test(this.peek())) {
      this.scanUnquotedPart(word);
    }
    return word;
  }

  private scanUnquotedPart(word: ScriptWord): void {
    if (this.copyMatch(/\$'/y)) {
      this.scanSingleQuoted(word, "$'");
    } else if (this.copyMatch(/'/y)) {
      this.scanSingleQuoted(word, "'");
    } else if (this.copyMatch(/"/y)) {
      while (this.hasInput() && !this.copyMatch(/"/y)) {
        this.scanExpandingPart(word, '');
      }
    } else {
      this.scanExpandingPart(word, '"');
    }
  }

  private scanSingleQuoted(word: ScriptWord, opener: "'" | "$'"): void {
    while (this.hasInput() && !this.copyMatch(/'/y)) {
      if (this.isAt(VALUE_MARK)) {
        this.writeValue(word, `'"`, `"${opener}`);
      } else if (opener === "'" || !this.scanEscape(word)) {
        word.text += this.copyCharacter();
      }
    }
  }

  /** One character, value or expansion in a context where `$` and `\` are special. */
  private scanExpandingPart(word: ScriptWord, quote: '"' | ''): void {
    if (this.isAt(VALUE_MARK)) {
      this.writeValue(word, quote, quote);
    } else if (this.isAt(`$${VALUE_MARK}`)) {
      this.result.script += '\\';
      word.text += this.copyCharacter();
    } else if (this.scanExpansion()) {
      word.text += '$';
      word.isDynamic = true;
    } else if (!this.scanEscape(word)) {
      word.text += this.copyCharacter();
    }
  }

  private scanEscape(word: ScriptWord): boolean {
    if (!this.copyMatch(/\\/y)) {
      return false;
    }
    if (this.isAt(VALUE_MARK)) {
      // A backslash before a value stands for itself.
      this.result.script += '\\';
    } else {
      word.text += this.copyCharacter();
    }
    return true;
  }

  private scanExpansion(): boolean {
    if (this.copyMatch(/\$\(\(/y)) {
      this.scanArithmetic(')', 2);
    } else if (this.copyMatch(/\$\(/y)) {
      this.scanCommands(')');
      this.copyMatch(/\)/y);
    } else if (this.copyMatch(/`/y)) {
      this.scanCommands('`');
      this.copyMatch(/`/y);
    } else if (this.copyMatch(/\$\{[#!]?\w+(\[(?![@*]\])|:(?![-=+?]))/y)) {
      this.scanArithmetic('}', 1);
    } else if (this.copyMatch(/\$\{/y)) {
      while (this.hasInput() && !this.copyMatch(/\}/y)) {
        this.scanUnquotedPart(createWord());
      }
    } else {
      return this.copyMatch(/\$[\w@*#?$!-]/y) !== undefined;
    }
    return true;
  }

  private scanArithmetic(closer: ')' | '}', initialDepth: number): void {
    const expression = createWord();
    for (let depth = initialDepth; depth > 0 && this.hasInput();) {
      depth += Number(closer === ')' && this.isAt('(')) - Number(this.isAt(closer));
      this.scanExpandingPart(expression, '');
    }
    this.result.arithmeticIndexes.push(...expression.valueIndexes);
    this.result.hasArithmetic = true;
  }

  /** A quoted here-document expands nothing, so it is rewritten as an unquoted one with escapes. */
  private scanHeredocOperator({ pipeline }: ScannedCommand): void {
    const stripsTabs = this.copyMatch(/-?[ \t]*/y)?.startsWith('-') === true;
    const scriptBefore = this.result.script;
    const delimiter = this.scanWord().text;
    const isQuoted = /['"\\]/.test(this.result.script.slice(scriptBefore.length));
    if (isQuoted) {
      this.result.script = scriptBefore + HEREDOC_DELIMITER;
    }
    this.pendingHeredocs.push({ delimiter, isQuoted, stripsTabs, pipeline });
  }

  private scanHeredocBody({ delimiter, isQuoted, stripsTabs, pipeline }: Heredoc): void {
    const body = createWord();
    while (this.hasInput()) {
      const line = this.source.slice(this.position).split('\n', 1)[0]!;
      if ((stripsTabs ? line.replace(/^\t+/, '') : line) === delimiter) {
        this.position += line.length + 1;
        this.result.script += `${isQuoted ? HEREDOC_DELIMITER : line}\n`;
        break;
      }
      while (this.hasInput() && !this.copyMatch(/\n/y)) {
        if (!isQuoted || this.isAt(VALUE_MARK)) {
          this.scanExpandingPart(body, '');
        } else {
          this.result.script += /[\\$`]/.test(this.peek()) ? '\\' : '';
          this.copyCharacter();
        }
      }
    }
    pipeline.isDynamic ||= body.isDynamic;
  }

  private skipComment(): void {
    while (this.hasInput() && !this.isAt('\n')) {
      this.valueCount += Number(this.isAt(VALUE_MARK));
      this.position++;
    }
  }

  private writeValue(word: ScriptWord, prefix: string, suffix: string): void {
    this.result.script += `${prefix}\${${getValueVariableName(this.valueCount)}}${suffix}`;
    word.text += VALUE_MARK;
    word.valueIndexes.push(this.valueCount++);
    word.isDynamic = true;
    this.position++;
  }

  private startCommand(pipeline = { isDynamic: false }): ScannedCommand {
    const command = { words: [], pipeline };
    this.result.commands.push(command);
    return command;
  }

  /** pattern must be sticky. */
  private copyMatch(pattern: RegExp): string | undefined {
    pattern.lastIndex = this.position;
    const text = pattern.exec(this.source)?.[0];
    this.result.script += text ?? '';
    this.position += text?.length ?? 0;
    return text;
  }

  private copyCharacter(): string {
    return this.copyMatch(/[^]/y) ?? '';
  }

  private hasInput(): boolean {
    return this.position < this.source.length;
  }

  private isAt(text: string | undefined): boolean {
    return text !== undefined && this.source.startsWith(text, this.position);
  }

  private peek(): string {
    return this.source.charAt(this.position);
  }
}

export function scanScript(source: string): ScannedScript {
  const scanner = new ScriptScanner(source);
  scanner.scanCommands();
  return scanner.result;
}
