import { UserError } from '../i18n/user-error';
import type { Database } from '../platform/core';
import {
  APP_FILES_ROOT,
  type DirectoryGrant,
  type FileLocation,
  type FileSystem,
} from '../platform/files';
import { DocumentCollection } from '../storage/document-collection';
import { normalizePath, sanitizeFileName, splitPath } from './user-path';

/** The directories that the user granted, each under a unique name that paths start with. */
export class DirectoryGrants {
  private readonly rootsByName: DocumentCollection<string>;

  constructor(
    database: Database,
    private readonly fileSystem: FileSystem,
  ) {
    this.rootsByName = new DocumentCollection(database, 'directoryGrants');
  }

  async listGrants(): Promise<DirectoryGrant[]> {
    return [...(await this.rootsByName.listDocuments())].map(([name, root]) => ({ name, root }));
  }

  /** Returns the grant under its stored name. A directory that is granted again keeps its name. */
  async saveGrant(grant: DirectoryGrant): Promise<DirectoryGrant> {
    const grants = await this.listGrants();
    const existingGrant = grants.find(({ root }) => root === grant.root);
    if (existingGrant) {
      return existingGrant;
    }
    const baseName = sanitizeFileName(grant.name);
    let name = baseName;
    for (let number = 2; grants.some((other) => other.name === name); number++) {
      name = `${baseName} ${number}`;
    }
    await this.rootsByName.saveDocument(name, grant.root);
    return { name, root: grant.root };
  }

  deleteGrant(name: string): Promise<void> {
    return this.rootsByName.deleteDocument(name);
  }

  async resolveLocation(userPath: string): Promise<FileLocation> {
    const path = normalizePath(userPath);
    if (!path.startsWith('/')) {
      return { root: APP_FILES_ROOT, path };
    }
    // Shell commands and scripts print the absolute paths of the app's files.
    const filesDirectory = await this.fileSystem.getFilesDirectory();
    if (`${path}/`.startsWith(`${filesDirectory}/`)) {
      return { root: APP_FILES_ROOT, path: path.slice(filesDirectory.length + 1) };
    }
    const [name = '', ...names] = splitPath(path);
    const root = await this.rootsByName.findDocument(name);
    if (root === null) {
      throw new UserError('files.error.notGranted', { path });
    }
    return { root, path: names.join('/') };
  }
}
