import type { PickFile } from './files.types';

export const pickFile: PickFile = async () => {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.tsv,.txt,.xlsx' });
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file && { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
