import { findOverrideProblems, findUndeclaredOverrides } from './module-specs';

const spec = {
  methods: [
    { name: 'sleep', parameterTypes: ['Double', 'Promise'], returnType: 'Unit' },
    { name: 'getZone', parameterTypes: [], returnType: 'String' },
  ],
};
const validCode = `
  override fun sleep(durationMs: Double, promise: Promise) = promise.settle { }
  override fun getZone(): String = zone`;

test('matching overrides have no problems', () => {
  expect(findOverrideProblems(spec, validCode)).toEqual([]);
});

test.each([
  ['a missing override', 'fun sleep', 'fun wait', 'found no override'],
  ['another parameter type', 'Double', 'Int', 'found sleep(Int, Promise)'],
  ['a boxed parameter', 'Double', 'Double?', 'found sleep(Double?, Promise)'],
  ['another return type', '(): String', '(): Double', 'found getZone(): Double'],
  ['a void method that returns a job', 'promise.settle', 'scope.launch', '(inferred)'],
])('%s is reported', (_description, validText, invalidText, expectedText) => {
  expect(findOverrideProblems(spec, validCode.replace(validText, invalidText))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});

test('an override that the spec does not declare is reported', () => {
  const code = `${validCode}\n  override fun reset(promise: Promise) {}`;

  expect(findUndeclaredOverrides(spec, code)).toEqual(['reset(Promise): Unit']);
});
