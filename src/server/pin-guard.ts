import { equalBytes } from '@noble/ciphers/utils.js';
import { strToU8 } from 'fflate';
import type { Clock, RandomSource } from '../platform/core';

export const PIN_PATTERN = /^\d{6}$/;
const CLIENT_FAILURE_LIMIT = 5;
const TOTAL_FAILURE_LIMIT = 20;
const FIRST_LOCKOUT_MS = 30_000;
const MAX_LOCKOUT_MS = 3_600_000;
const FAILURE_EXPIRY_MS = 7 * 24 * 3_600_000;

export type PinCheck =
  { status: 'accepted' | 'wrong' } | { status: 'lockedOut'; remainingMs: number };

export function createRandomPin(random: RandomSource): string {
  // 48 bits make the bias of the remainder negligible.
  const number = random.getRandomBytes(6).reduce((total, byte) => total * 256 + byte, 0);
  return String(number % 1_000_000).padStart(6, '0');
}

/** Locks at failureLimit failures, and for twice as long after each further one. */
class Lockout {
  lockedUntilMs = 0;
  private failureCount = 0;
  private lastFailureMs = 0;

  constructor(private readonly failureLimit: number) {}

  recordFailure(nowMs: number): void {
    this.failureCount = nowMs - this.lastFailureMs > FAILURE_EXPIRY_MS ? 1 : this.failureCount + 1;
    this.lastFailureMs = nowMs;
    const excessCount = this.failureCount - this.failureLimit;
    if (excessCount >= 0) {
      this.lockedUntilMs = nowMs + Math.min(FIRST_LOCKOUT_MS * 2 ** excessCount, MAX_LOCKOUT_MS);
    }
  }
}

/**
 * Checks one PIN. The total lockout stops a client that changes its address. It spares the clients
 * whose last attempt was right, so that someone else's guesses do not lock the owner out.
 */
export class PinGuard {
  private readonly clientLockouts = new Map<string, Lockout>();
  private readonly totalLockout = new Lockout(TOTAL_FAILURE_LIMIT);
  private readonly verifiedClients = new Set<string>();

  constructor(
    readonly pin: string,
    private readonly clock: Clock,
  ) {}

  /** During a lockout candidate is not compared, so the answer reveals nothing about it. */
  checkPin(clientAddress: string, candidate: string): PinCheck {
    const nowMs = this.clock.getElapsedMs();
    const clientLockout =
      this.clientLockouts.get(clientAddress) ?? new Lockout(CLIENT_FAILURE_LIMIT);
    const lockedUntilMs = this.verifiedClients.has(clientAddress)
      ? 0
      : Math.max(clientLockout.lockedUntilMs, this.totalLockout.lockedUntilMs);
    if (lockedUntilMs > nowMs) {
      return { status: 'lockedOut', remainingMs: lockedUntilMs - nowMs };
    }
    if (equalBytes(strToU8(candidate), strToU8(this.pin))) {
      this.clientLockouts.delete(clientAddress);
      this.verifiedClients.add(clientAddress);
      return { status: 'accepted' };
    }
    this.verifiedClients.delete(clientAddress);
    this.clientLockouts.set(clientAddress, clientLockout);
    clientLockout.recordFailure(nowMs);
    this.totalLockout.recordFailure(nowMs);
    return { status: 'wrong' };
  }
}
