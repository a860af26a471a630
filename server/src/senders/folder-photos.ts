import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { PhotoStore } from '../kit/services';

export function folderPhotoStore(folder: string): PhotoStore {
  const pathOf = (societyId: string, id: string): string => join(folder, societyId, `${id}.jpg`);
  return {
    async put(societyId, id, jpeg) {
      await mkdir(join(folder, societyId), { recursive: true, mode: 0o700 });
      await writeFile(pathOf(societyId, id), jpeg, { mode: 0o600, flush: true });
    },
    get: async (societyId, id) => (existsSync(pathOf(societyId, id)) ? readFile(pathOf(societyId, id)) : undefined),
    remove: (societyId, id) => rm(pathOf(societyId, id), { force: true }),
  };
}
