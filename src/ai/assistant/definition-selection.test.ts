import { measureSelection } from '../../../dev/benchmarks/ai/measure-selection';

test('the selection offers every needed definition for 95% of the descriptions, in 3,000 tokens', () => {
  const results = measureSelection();
  const incomplete = results.filter(({ missingTypes }) => missingTypes.length > 0);
  expect(incomplete.slice(results.length * 0.05).map(({ missingTypes }) => missingTypes)).toEqual(
    [],
  );
  expect(
    Math.max(...results.map(({ estimatedTokenCount }) => estimatedTokenCount)),
  ).toBeLessThanOrEqual(3000);
}, 20_000);
