import type { PhotoStore } from '../kit/services';

export function memoryPhotoStore(): PhotoStore {
  const photos = new Map<string, Buffer>();
  return {
    put: async (societyId, id, jpeg) => void photos.set(`${societyId}/${id}`, Buffer.from(jpeg)),
    get: async (societyId, id) => photos.get(`${societyId}/${id}`),
    remove: async (societyId, id) => void photos.delete(`${societyId}/${id}`),
  };
}
