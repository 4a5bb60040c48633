/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './store/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './store/api/generated.ts',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  useUnknown: true,
  mergeReadWriteOnly: true,
  prettierConfigFile: './.prettierrc.json',
  encodePathParams: true,
  // The base query sets every header.
  endpointOverrides: [
    { pattern: /.*/, parameterFilter: (_name, parameter) => parameter.in !== 'header' },
  ],
};
