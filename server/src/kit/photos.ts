import { randomUUID } from 'node:crypto';
import { notFound, Refusal } from '@society-gate/core/kit/refusal';
import sharp from 'sharp';
import type { Work } from './work';

const LONGEST_SIDE_PX = 480;
const MAX_INPUT_PIXELS = 4_000_000;

// Only the JPEG reader is ever given a stranger's bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });

/** Stores a photo small and re-encoded, which drops its metadata, and gives its reference. */
export async function savePhoto(work: Work, base64: string): Promise<string> {
  const jpeg = await reencode(base64).catch(() => {
    throw new Refusal('bad_photo');
  });
  const id = randomUUID();
  await work.db.insertInto('photo').values({ societyId: work.societyId, id, createdAt: work.now }).execute();
  await work.services.photoStore.put(work.societyId, id, jpeg);
  return id;
}

async function reencode(base64: string): Promise<Buffer> {
  return sharp(Buffer.from(base64, 'base64'), { limitInputPixels: MAX_INPUT_PIXELS })
    .rotate()
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer();
}

export async function loadPhoto(work: Work, photoRef: string | null): Promise<{ jpeg: string }> {
  const jpeg = photoRef && (await work.services.photoStore.get(work.societyId, photoRef));
  if (!jpeg) throw notFound();
  return { jpeg: jpeg.toString('base64') };
}
