import type { FileSystem } from '../platform/files';

/** The scratch files of one run or screen. */
export class TemporaryFiles {
  private readonly localPaths = new Set<string>();

  constructor(private readonly fileSystem: FileSystem) {}

  async createPath(extension = ''): Promise<string> {
    const suffix = /^\w{1,16}$/.test(extension) ? `.${extension}` : '';
    const localPath = await this.fileSystem.createTemporaryPath(suffix);
    this.localPaths.add(localPath);
    return localPath;
  }

  /** Ignores a path that createPath did not return, such as the user's own file. */
  async deletePath(localPath: string): Promise<void> {
    if (this.localPaths.delete(localPath)) {
      await this.fileSystem.deleteLocalFile(localPath);
    }
  }

  async release(): Promise<void> {
    await Promise.all([...this.localPaths].map((localPath) => this.deletePath(localPath)));
  }
}
