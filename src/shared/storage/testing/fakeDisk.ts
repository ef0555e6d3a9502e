/** Stands in for AsyncStorage under Vitest. */
const disk = {
  files: new Map<string, string>(),
  canRead: true,
  canWrite: true,
  wipe() {
    disk.files.clear();
    disk.canRead = true;
    disk.canWrite = true;
  },
  async getItem(key: string) {
    if (!disk.canRead) throw new Error('database is locked');
    return disk.files.get(key) ?? null;
  },
  async setItem(key: string, text: string) {
    if (!disk.canWrite) throw new Error('database or disk is full');
    disk.files.set(key, text);
  },
  async removeItem(key: string) {
    disk.files.delete(key);
  },
};

export default disk;
