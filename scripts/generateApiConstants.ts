// Writes the parts of openapi.json that openapi-typescript drops: limits and region names.
import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'backend/openapi.json';
const OUTPUT_DIRECTORY = 'mobile/src/generated';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'maxItems', 'minimum', 'maximum'] as const;

interface Schema extends Partial<Record<(typeof LIMIT_KEYWORDS)[number], number>> {
  properties?: Record<string, Schema>;
  items?: Schema;
  'x-names'?: Record<string, string>;
}

interface OpenApiDocument {
  paths: Record<string, { get?: { parameters?: { name: string; schema: Schema }[] } }>;
  components: { schemas: Record<string, Schema> & { Region: Schema } };
}

/** Returns the limits of `schema` and its descendants, or undefined when there are none. */
function collectLimits(schema: Schema): object | undefined {
  const children = { ...schema.properties, ...(schema.items && { items: schema.items }) };
  const entries = [
    ...LIMIT_KEYWORDS.map((keyword) => [keyword, schema[keyword]]),
    ...Object.entries(children).map(([name, child]) => [name, collectLimits(child)]),
  ].filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function getParameterSchemas({ paths }: OpenApiDocument): Record<string, Schema> {
  return Object.fromEntries(
    Object.entries(paths).map(([path, { get }]) => {
      const entries = (get?.parameters ?? []).map(({ name, schema }) => [name, schema]);
      return [`GET ${path}`, { properties: Object.fromEntries(entries) }];
    }),
  );
}

function writeConstant(name: string, value: unknown): void {
  writeFileSync(
    `${OUTPUT_DIRECTORY}/${name}.ts`,
    `// Generated from ${OPENAPI_PATH} by \`npm run api:generate\`. Do not edit.\n` +
      `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`,
  );
}

const openApi: OpenApiDocument = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'));
const { schemas } = openApi.components;
writeConstant(
  'limits',
  collectLimits({ properties: { ...schemas, ...getParameterSchemas(openApi) } }),
);
writeConstant('regionNames', schemas.Region['x-names']);
