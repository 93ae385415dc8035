// Stands in for the files service: bytes in, bytes out. Use it with
// jest.mock('~/services/files/files', () => require('<path>/memoryFiles').memoryFiles).
export const memoryFiles = {
  // The {name, bytes} that the picker gives, or null to cancel.
  offered: null,
  shared: [],
  // Thrown by the next share.
  failure: null,

  async pickFile() {
    if (!memoryFiles.offered) return null;
    const {name, bytes} = memoryFiles.offered;
    return {name, size: bytes.length, read: async () => bytes};
  },
  async shareFile(file) {
    const {failure} = memoryFiles;
    memoryFiles.failure = null;
    if (failure) throw failure;
    memoryFiles.shared.push(file);
  },
  clearOldFiles() {},
};
