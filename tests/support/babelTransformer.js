const babelJest = require('babel-jest');

/**
 * babel-jest with a cache key that omits the Jest project's config, so that the projects of one
 * platform share transformed files. The key keeps the Babel options, which name the platform.
 */
function createTransformer(babelOptions) {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (source, filePath, options) =>
      transformer.getCacheKey(source, filePath, { ...options, configString: '' }),
  };
}

module.exports = { createTransformer };
