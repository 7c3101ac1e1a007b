import { z } from 'zod';
import { createRecordStore } from './storage/createRecordStore';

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
  return createRecordStore({ records, toasts }, SETTINGS_KEY, SETTINGS_FORMAT);
}
