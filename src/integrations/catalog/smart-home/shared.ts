import type { FieldOptions, Operation, ParamOptions } from '../../connector-schema';

export const DEVICE_HOST: FieldOptions = { type: 'host', example: '192.168.1.20' };
export const IS_ON: ParamOptions = { type: 'boolean', default: true };
export const PERCENT: ParamOptions = { type: 'integer', min: 0, max: 100, example: 50 };
export const OPTIONAL_PERCENT: ParamOptions = { ...PERCENT, isOptional: true };
export const OPTIONAL_COLOR: ParamOptions = { type: 'id', example: '#FF8800', isOptional: true };

/** The body of a JSON-RPC call. Shelly requires `src`, the caller's name; Kodi ignores it. */
export function defineRpcCall(method: string, params?: Operation['json']): Operation['json'] {
  return { jsonrpc: '2.0', id: 1, src: 'tapwren', method, ...(params !== undefined && { params }) };
}
