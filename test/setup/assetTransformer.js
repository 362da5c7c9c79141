/** Resolves an imported asset to its path, so that `FakeFileStore.readAsset` can read it. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify({ uri: path })};` }),
};
