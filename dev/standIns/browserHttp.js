import { createHttp } from '../../src/adapters/createHttp';
import { browserFiles } from './browserFiles';

export const browserHttp = createHttp({
  createFilePart: async (path) =>
    new File([await browserFiles.readBytes(path)], path.split('/').pop()),
});
