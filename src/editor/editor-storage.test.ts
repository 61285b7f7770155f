import { buildStep, createTestRuntime } from '../../test/support/test-runtime';
import { buildLog, buildSet, buildTree } from '../../test/support/step-trees';
import { EditorStorage } from './editor-storage';
import { hasUnsavedChanges } from './editor-store';

let testRuntime;
beforeAll(async () => {
  testRuntime = await createTestRuntime();
});

describe('storage', () => {
  async function openWithDraft(macroId, name) {
    const storage = new EditorStorage(testRuntime.runtime);
    const store = await storage.openMacro(macroId);
    store.getState().updateDocument({ name });
    await storage.saveDraft(store.getState());
    return { storage, store };
  }

  test('saving a new macro deletes its draft', async () => {
    const { storage, store } = await openWithDraft(undefined, 'Drafted');
    await storage.saveMacro(store);
    expect(hasUnsavedChanges((await storage.openMacro()).getState())).toBe(false);
  });

  test('a draft that is written during the first save is not offered as a new macro', async () => {
    const { storage, store } = await openWithDraft(undefined, 'Saved slowly');
    const stateBeforeSave = store.getState();
    await storage.saveMacro(store);
    await storage.saveDraft(stateBeforeSave);
    expect((await storage.openMacro()).getState().document.name).toBe('');
  });

  test('steps copied to a macro also reach its draft', async () => {
    const { id } = await testRuntime.saveMacro([buildLog()]);
    const { storage } = await openWithDraft(id, 'Renamed');
    await storage.appendNodes(id, buildTree(buildLog()).sequence);
    const { document } = (await storage.openMacro(id)).getState();
    expect([document.name, document.tree.sequence.length]).toEqual(['Renamed', 2]);
  });

  test('saving during a run does not change that run', async () => {
    const macro = await testRuntime.saveMacro([buildStep('waitForDuration'), buildSet('count')]);
    const { storage, store } = await openWithDraft(macro.id, 'Emptied');
    const { result } = testRuntime.runtime.runs.startRun({ macro: store.getState().baseMacro });
    store.getState().updateDocument({ tree: buildTree() });
    await storage.saveMacro(store);
    expect((await result).variables).toHaveProperty('count');
  });
});
