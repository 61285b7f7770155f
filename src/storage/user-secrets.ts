import { UserError } from '../i18n/user-error';
import { VARIABLE_NAME_PATTERN } from '../macro/values/value';
import type { Keystore } from '../platform/core';
import { ChangeNotifier } from './change-notifier';

const ALIAS_PREFIX = 'user.';

/** The values of `{{secret.name}}`. The prefix keeps API keys and credentials out of a macro's reach. */
export class UserSecrets extends ChangeNotifier {
  constructor(private readonly keystore: Keystore) {
    super();
  }

  async listNames(): Promise<string[]> {
    const aliases = await this.keystore.listAliases();
    return aliases
      .filter((alias) => alias.startsWith(ALIAS_PREFIX))
      .map((alias) => alias.slice(ALIAS_PREFIX.length))
      .sort();
  }

  /** For the engine. No screen shows a secret. */
  findSecret(name: string): Promise<string | null> {
    return this.keystore.getSecret(ALIAS_PREFIX + name);
  }

  async setSecret(name: string, value: string): Promise<void> {
    if (!VARIABLE_NAME_PATTERN.test(name)) {
      throw new UserError('error.invalidVariableName');
    }
    if (value === '') {
      throw new UserError('error.emptySecret');
    }
    await this.keystore.setSecret(ALIAS_PREFIX + name, value);
    this.notifyListeners();
  }

  async deleteSecret(name: string): Promise<void> {
    await this.keystore.deleteSecret(ALIAS_PREFIX + name);
    this.notifyListeners();
  }
}
