// Metro calls this function, which Node 20 lacks.
Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('onnx', 'wasm');

// `npm run dev` sets this variable; other commands never load anything from dev/.
if (process.env.PREVIEW_MIDDLEWARE) {
  config.server.unstable_priorityMiddleware = [
    ...(config.server.unstable_priorityMiddleware ?? []),
    require(process.env.PREVIEW_MIDDLEWARE),
  ];
}

module.exports = config;
