import { generatedApi } from './generated';
import { getStaleTags, type Tag } from './tags';

export * from './generated';

function addDependentTags(definition: { invalidatesTags?: unknown }): void {
  if (Array.isArray(definition.invalidatesTags)) {
    definition.invalidatesTags = getStaleTags(definition.invalidatesTags as Tag[]);
  }
}

export const api = generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map((endpointName) => [endpointName, addDependentTags]),
  ),
});
