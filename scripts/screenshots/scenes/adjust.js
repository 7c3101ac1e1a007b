import { createWaltzFile } from '../../../e2e/fixtures/songFiles';

/** Opens the Adjust sheet on an imported waltz, and presses each `[name, role]` control. */
function createScene(controls) {
  return {
    async run(preview) {
      await preview.importFile(createWaltzFile());
      await preview.press('Adjust');
      for (const [name, role] of controls) await preview.press(name, role);
      await preview.page.getByText('Rebuilding the levels…').waitFor({ state: 'hidden' });
      await preview.getControl('The opening bars', 'img').waitFor();
    },
  };
}

export const scenes = {
  'adjust-parts': createScene([]),
  'adjust-hands': createScene([
    ['Hands', 'radio'],
    ['Split at one key', 'switch'],
  ]),
  'adjust-rhythm': createScene([
    ['Rhythm', 'radio'],
    ['Lengthen the pickup'],
    ['Lengthen the pickup'],
  ]),
  'adjust-key': createScene([['Key', 'radio'], ['Transpose down'], ['Transpose down']]),
};
