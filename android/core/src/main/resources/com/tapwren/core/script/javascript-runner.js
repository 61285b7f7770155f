// Evaluated in the sandbox before a script, by Rhino on the phone and by QuickJS in development.
// It defines the script's globals and returns the function that encodes the script's outcome.
(function prepareSandbox(variablesJson, printText) {
  const { parse, stringify } = JSON;

  function convertValue(key, value) {
    if (typeof value === 'number' && !isFinite(value)) {
      throw new RangeError(`${value} cannot be stored${key ? ` in "${key}"` : ''}`);
    }
    if (value instanceof Promise) {
      throw new TypeError('a Promise cannot be stored');
    }
    if (value instanceof Set) {
      return Array.from(value);
    }
    if (value instanceof Map) {
      return Object.fromEntries(value);
    }
    return typeof value === 'bigint' ? String(value) : value;
  }

  function formatValue(value) {
    if (typeof value !== 'object' || value instanceof Error) {
      return String(value);
    }
    try {
      return stringify(value, convertValue);
    } catch {
      return String(value);
    }
  }

  function printValues(...values) {
    printText(`${values.map(formatValue).join(' ')}\n`);
  }

  const variables = Object.assign(Object.create(null), parse(variablesJson));
  const initialJsonByName = new Map(
    Object.keys(variables).map((name) => [name, stringify(variables[name])]),
  );
  Object.defineProperty(globalThis, 'variables', { value: variables });
  globalThis.print = printValues;
  globalThis.console = {};
  ['log', 'info', 'warn', 'error', 'debug'].forEach((name) => (console[name] = printValues));

  return function encodeResponse(result) {
    const changedVariables = Object.fromEntries(
      Object.entries(variables).filter(
        ([name, value]) => stringify(value) !== initialJsonByName.get(name),
      ),
    );
    const deletedNames = Array.from(initialJsonByName.keys()).filter(
      (name) => variables[name] === undefined,
    );
    return stringify({ result: result ?? null, changedVariables, deletedNames }, convertValue);
  };
});
