import { base64 } from '@scure/base';

type RemoteFunction = (...args: unknown[]) => unknown;

type EncodedValue =
  | string
  | boolean
  | null
  | ['undefined']
  | ['number', string]
  | ['bytes', string]
  | ['array', EncodedValue[]]
  | ['object', [string, EncodedValue][]]
  | ['error', name: string, message: string, properties: EncodedValue]
  | ['function', functionId: number]
  | ['signal', signalId: number, isAborted: boolean];

type Message =
  | { type: 'call'; callId: number; functionId: number; args: EncodedValue }
  | { type: 'resolve' | 'reject'; callId: number; value: EncodedValue }
  | { type: 'abort'; signalId: number; reason: EncodedValue }
  | { type: 'release'; functionId: number };

const ENTRY_FUNCTION_ID = 0;

/**
 * One end of a remote procedure call channel over strings. Values keep their bytes, errors and
 * abort signals. A function arrives as an asynchronous function that calls the original.
 */
export class RpcPeer {
  private nextId = ENTRY_FUNCTION_ID + 1;
  private closeReason: Error | undefined;
  private readonly localFunctions = new Map<number, RemoteFunction>();
  private readonly abortControllers = new Map<number, AbortController>();
  private readonly pendingCalls = new Map<
    number,
    Record<'resolve' | 'reject', (value: unknown) => void>
  >();
  private readonly remoteFunctionRegistry = new FinalizationRegistry<number>((functionId) =>
    this.sendMessage({ type: 'release', functionId }),
  );

  /** entryFunction receives the other peer's callEntryFunction calls. */
  constructor(
    private readonly sendText: (text: string) => void,
    entryFunction?: (...args: never[]) => unknown,
  ) {
    if (entryFunction) {
      this.localFunctions.set(ENTRY_FUNCTION_ID, entryFunction as RemoteFunction);
    }
  }

  callEntryFunction(...args: unknown[]): Promise<unknown> {
    return this.callFunction(ENTRY_FUNCTION_ID, args);
  }

  receiveText(text: string): void {
    const message = JSON.parse(text) as Message;
    switch (message.type) {
      case 'call':
        void this.answerCall(message.callId, message.functionId, message.args);
        break;
      case 'abort':
        this.abortControllers.get(message.signalId)?.abort(this.decodeValue(message.reason));
        this.abortControllers.delete(message.signalId);
        break;
      case 'release':
        this.localFunctions.delete(message.functionId);
        break;
      default:
        this.pendingCalls.get(message.callId)?.[message.type](this.decodeValue(message.value));
        this.pendingCalls.delete(message.callId);
    }
  }

  /** Rejects pending and later calls with reason, and aborts every received signal. */
  close(reason: Error): void {
    this.closeReason = reason;
    this.pendingCalls.forEach(({ reject }) => reject(reason));
    this.abortControllers.forEach((controller) => controller.abort(reason));
  }

  private sendMessage(message: Message): void {
    if (!this.closeReason) {
      this.sendText(JSON.stringify(message));
    }
  }

  private callFunction(functionId: number, args: unknown[]): Promise<unknown> {
    if (this.closeReason) {
      return Promise.reject(this.closeReason);
    }
    const callId = this.nextId++;
    return new Promise((resolve, reject) => {
      this.pendingCalls.set(callId, { resolve, reject });
      this.sendMessage({ type: 'call', callId, functionId, args: this.encodeValue(args) });
    });
  }

  private async answerCall(callId: number, functionId: number, args: EncodedValue): Promise<void> {
    try {
      const localFunction = this.localFunctions.get(functionId);
      if (!localFunction) {
        throw new Error(`No function has functionId ${functionId}.`);
      }
      const result = await localFunction(...(this.decodeValue(args) as unknown[]));
      this.sendMessage({ type: 'resolve', callId, value: this.encodeValue(result) });
    } catch (error) {
      this.sendMessage({ type: 'reject', callId, value: this.encodeValue(error) });
    }
  }

  private encodeValue(value: unknown): EncodedValue {
    if (value === null || typeof value === 'string' || typeof value === 'boolean') {
      return value;
    }
    if (value === undefined) {
      return ['undefined'];
    }
    if (typeof value === 'number') {
      // As text, because JSON has no Infinity or NaN.
      return ['number', String(value)];
    }
    if (typeof value === 'function') {
      const functionId = this.nextId++;
      this.localFunctions.set(functionId, value as RemoteFunction);
      return ['function', functionId];
    }
    if (value instanceof Uint8Array) {
      return ['bytes', base64.encode(value)];
    }
    if (value instanceof AbortSignal) {
      const signalId = this.nextId++;
      value.addEventListener('abort', () =>
        this.sendMessage({ type: 'abort', signalId, reason: this.encodeValue(value.reason) }),
      );
      return ['signal', signalId, value.aborted];
    }
    if (value instanceof Error || value instanceof DOMException) {
      return ['error', value.name, value.message, this.encodeValue({ ...value })];
    }
    if (Array.isArray(value)) {
      return ['array', value.map((item) => this.encodeValue(item))];
    }
    return ['object', Object.entries(value).map(([key, item]) => [key, this.encodeValue(item)])];
  }

  private decodeValue(value: EncodedValue): unknown {
    if (!Array.isArray(value)) {
      return value;
    }
    switch (value[0]) {
      case 'undefined':
        return undefined;
      case 'number':
        return Number(value[1]);
      case 'bytes':
        return base64.decode(value[1]);
      case 'array':
        return value[1].map((item) => this.decodeValue(item));
      case 'object':
        return Object.fromEntries(value[1].map(([key, item]) => [key, this.decodeValue(item)]));
      case 'error':
        return Object.assign(new Error(value[2]), { name: value[1] }, this.decodeValue(value[3]));
      case 'function':
        return this.createRemoteFunction(value[1]);
      case 'signal': {
        const controller = new AbortController();
        this.abortControllers.set(value[1], controller);
        return value[2] ? AbortSignal.abort() : controller.signal;
      }
    }
  }

  private createRemoteFunction(functionId: number): RemoteFunction {
    const remoteFunction = (...args: unknown[]) => this.callFunction(functionId, args);
    this.remoteFunctionRegistry.register(remoteFunction, functionId);
    return remoteFunction;
  }
}
