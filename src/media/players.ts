import { pollUntil } from '../device/device-waits';
import type { StepClock } from '../engine/step-context';
import { UserError } from '../i18n/user-error';
import type { MediaSession, PlayerCommand } from '../platform/media';
import type { Platform } from '../platform/platform';

/** A player that has to start first takes several seconds. */
const RESPONSE_TIMEOUT_MS = 8_000;

/** The `players` effect. Without a packageName it addresses the player that is playing, or played last. */
export class Players {
  constructor(
    private readonly platform: Pick<Platform, 'mediaSessions' | 'permissions'>,
    private readonly clock: StepClock,
  ) {}

  async getSession(packageName?: string): Promise<MediaSession> {
    const session = await this.findSession(packageName);
    if (!session) {
      throw new UserError('platformError.NO_PLAYER');
    }
    return session;
  }

  async setPlaybackState(
    state: 'play' | 'pause' | 'toggle' | 'stop',
    packageName?: string,
  ): Promise<void> {
    const { mediaSessions } = this.platform;
    const session = await this.findSession(packageName);
    const isPlaying = async (): Promise<boolean> =>
      session
        ? (await this.findSession(session.packageName))?.isPlaying === true
        : mediaSessions.isMusicActive();
    const wasPlaying = packageName && !session ? false : await isPlaying();
    const command = state === 'toggle' ? (wasPlaying ? 'pause' : 'play') : state;
    if (command !== 'play' && packageName && !session) {
      return;
    }
    await this.sendCommand(command, session, packageName);
    if (
      !(await pollUntil(
        this.clock,
        RESPONSE_TIMEOUT_MS,
        async () => (await isPlaying()) === (command === 'play'),
      ))
    ) {
      throw new UserError('media.error.noResponse');
    }
  }

  async skipTrack(direction: 'next' | 'previous', packageName?: string): Promise<void> {
    const session = await this.findSession(packageName);
    if (!session && !(await this.platform.mediaSessions.isMusicActive())) {
      throw new UserError('media.error.nothingPlaying');
    }
    await this.sendCommand(direction, session, packageName);
  }

  async seekSession(session: MediaSession, positionMs: number): Promise<void> {
    if (!session.canSeek) {
      throw new UserError('media.error.cannotSeek', { app: session.appName });
    }
    await this.platform.mediaSessions.controlSession(session.packageName, positionMs);
  }

  private async findSession(packageName?: string): Promise<MediaSession | undefined> {
    if ((await this.platform.permissions.getStatus('notificationAccess')) !== 'granted') {
      return undefined;
    }
    const allSessions = await this.platform.mediaSessions.listSessions();
    const sessions = allSessions.filter(
      (session) => !packageName || session.packageName === packageName,
    );
    return sessions.find(({ isPlaying }) => isPlaying) ?? sessions[0];
  }

  private sendCommand(
    command: PlayerCommand,
    session: MediaSession | undefined,
    packageName?: string,
  ): Promise<void> {
    if (session) {
      return this.platform.mediaSessions.controlSession(session.packageName, command);
    }
    // A media key would reach another app than the chosen one.
    if (packageName) {
      throw new UserError('platformError.NO_PLAYER');
    }
    return this.platform.mediaSessions.sendMediaKey(command);
  }
}
