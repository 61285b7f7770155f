import { mapValues } from 'es-toolkit';
import { createEmptyMacro, type Macro } from '../../src/macro/macro';
import { buildGraphFromOutline } from '../../src/macro/step-outline';
import type { Runtime } from '../../src/runtime/create-runtime';
import { SAMPLE_GLOBALS, SAMPLE_MACROS, type SampleMacro } from './sample-macros';

function buildMacro(runtime: Runtime, { outlines, ...fields }: SampleMacro): Macro {
  const macro = createEmptyMacro(runtime.createId(), fields.name, Date.now());
  return {
    ...macro,
    ...fields,
    graph: buildGraphFromOutline(outlines, macro.id, runtime.createId),
  };
}

/** Saves the sample macros and runs some of them. Rejects when their names are taken. */
export async function loadSampleData(runtime: Runtime): Promise<void> {
  const { macroRepository, globals, runs } = runtime;
  const macros = mapValues(SAMPLE_MACROS, (sample) => buildMacro(runtime, sample));
  await macroRepository.saveMacros(Object.values(macros));
  Object.entries(SAMPLE_GLOBALS).forEach(([name, value]) => globals.store.setValue(name, value));
  await runs.startRun({ macro: macros.tea, isDry: true }).result;
  await runs.startRun({ macro: macros.water }).result;
  await runs.startRun({ macro: macros.expenses }).result;
  await runs.startRun({ macro: macros.water }).result;
}

export async function addNumberedMacros(runtime: Runtime, macroCount: number): Promise<void> {
  const existingCount = (await runtime.macroRepository.listSummaries()).length;
  const samples: SampleMacro[] = Object.values(SAMPLE_MACROS);
  const macros = Array.from({ length: macroCount }, (_, index) => {
    const sample = samples[index % samples.length]!;
    return buildMacro(runtime, { ...sample, name: `${sample.name} ${existingCount + index + 1}` });
  });
  await runtime.macroRepository.saveMacros(macros);
}
