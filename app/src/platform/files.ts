import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { PickFile } from './files.types';

export const pickFile: PickFile = async () => {
  try {
    // Any type, because chat apps hand on a CSV file under many.
    const [{ uri, name }] = await pick();
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return { name: name ?? '', bytes: new Uint8Array(await (await fetch(copy.localUri)).arrayBuffer()) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
};
