// Stands in for the files service: bytes in, bytes out. Use it with
// jest.mock('~/services/files/files', () => require('<path>/tests/support/memoryFiles')).
// `offered` is the {name, bytes} that the picker gives, or null to cancel. `failure` is thrown by
// the next share.
export const memoryFiles = {offered: null, shared: [], failure: null};

export async function pickFile() {
  if (!memoryFiles.offered) return null;
  const {name, bytes} = memoryFiles.offered;
  return {name, size: bytes.length, read: async () => bytes};
}

export async function shareFile(file) {
  const {failure} = memoryFiles;
  memoryFiles.failure = null;
  if (failure) throw failure;
  memoryFiles.shared.push(file);
}

export function clearOldFiles() {}
