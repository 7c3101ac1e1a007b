import { createHttp } from './createHttp';
import { files } from './files';

export const http = createHttp({
  createFilePart: async (path) => ({
    uri: files.getUri(path),
    name: path.split('/').pop(),
    type: 'application/octet-stream',
  }),
});
