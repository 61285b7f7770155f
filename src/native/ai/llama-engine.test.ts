import { llamaEngine } from './llama-engine';

const mockCompletion = jest.fn();
jest.mock('llama.rn', () => ({ initLlama: async () => ({ completion: mockCompletion }) }));

async function generateText() {
  const model = await llamaEngine.loadModel('/models/first.gguf', 512);
  return model.generateText({ instructions: '', prompt: 'Hello', maxOutputTokens: 16 });
}

test('a prompt that exceeds the context is reported as too long', async () => {
  mockCompletion.mockRejectedValue(new Error('Context is full'));
  expect((await generateText()).stopReason).toBe('inputTooLong');
});

test('an answer that fills the context is reported as truncated', async () => {
  mockCompletion.mockResolvedValue({ text: 'Hi', context_full: true });
  expect(await generateText()).toEqual({ text: 'Hi', stopReason: 'truncated' });
});

test('any other failure is rethrown', async () => {
  mockCompletion.mockRejectedValue(new Error('Failed to initialize sampling'));
  await expect(generateText()).rejects.toThrow('sampling');
});
