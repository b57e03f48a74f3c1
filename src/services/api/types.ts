import type { components } from './schema.gen';

/** The schemas of the OpenAPI contract, as in `Schemas['Circle']`. */
export type Schemas = components['schemas'];
