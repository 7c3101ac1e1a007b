import { z } from 'zod';
import { createStore } from '../utils/createStore';
import { createTaskQueue } from '../utils/createTaskQueue';

const SETTINGS_KEY = 'settings';
const inputSchema = z.enum(['mic', 'onscreen', 'midi', 'computer']);

const SETTINGS_FORMAT = {
  version: 1,
  schema: z.object({
    practiceStyle: z.enum(['new', 'classic']).default('new'),
    theme: z.enum(['light', 'dark', 'system']).default('system'),
    hapticsEnabled: z.boolean().default(true),
    noteNames: z.enum(['off', 'letters', 'solfege']).default('off'),
    keyboardSize: z.int().min(25).max(88).default(88),
    countIn: z.boolean().default(true),
    accompaniment: z.boolean().default(true),
    speedTrainer: z.boolean().default(true),
    defaultInput: inputSchema.default('onscreen'),
    latencyMs: z.partialRecord(inputSchema, z.int()).default({}),
    lastMidiDeviceId: z.string().nullable().default(null),
    soundedMidiDeviceIds: z.array(z.string()).default([]),
    hasOnboarded: z.boolean().default(false),
  }),
};

export function createSettings({ records, toasts }) {
  const store = createStore(SETTINGS_FORMAT.schema.parse({}));
  const enqueue = createTaskQueue();

  async function load() {
    store.setState(await records.read(SETTINGS_KEY, SETTINGS_FORMAT));
  }

  /** Applies `patch` at once and saves it. A failed save shows a toast and does not reject. */
  function update(patch) {
    store.setState(patch);
    return enqueue(() => records.write(SETTINGS_KEY, SETTINGS_FORMAT, store.getState())).catch(
      toasts.showSaveError
    );
  }

  return { store, load, update };
}
