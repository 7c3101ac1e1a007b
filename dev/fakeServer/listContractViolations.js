import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import { parse } from 'yaml';

const JSON_SCHEMA_PATH = 'content/application~1json/schema';
const spec = parse(readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'));
const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false }).addSchema(
  spec,
  'spec'
);

function listSchemaViolations(pointer, value) {
  const validate = ajv.getSchema(`spec${pointer}/${JSON_SCHEMA_PATH}`);
  return validate(value) ? [] : [ajv.errorsText(validate.errors)];
}

function listExchangeViolations({ operation, requestBody, response }) {
  const [method, template] = operation.toLowerCase().split(' ');
  const definition = spec.paths[template]?.[method];
  if (!definition) return ['the operation is not specified'];
  const pointer = `#/paths/${encodeURIComponent(template.replaceAll('/', '~1'))}/${method}`;

  const hasJsonRequest = definition.requestBody?.content['application/json'];
  const violations = hasJsonRequest
    ? listSchemaViolations(`${pointer}/requestBody`, requestBody)
    : [];
  if (!response) return violations;

  const statusKey = response.status >= 500 ? '5XX' : response.status;
  const responseDefinition = definition.responses[statusKey];
  if (!responseDefinition) return [...violations, `status ${response.status} is not specified`];
  if (!responseDefinition.$ref && !responseDefinition.content) {
    return response.body ? [...violations, 'the response must have no body'] : violations;
  }
  const responsePointer = responseDefinition.$ref ?? `${pointer}/responses/${statusKey}`;
  return [...violations, ...listSchemaViolations(responsePointer, response.body)];
}

/** Returns a message for each way in which the fake server's `exchanges` violate openapi.yaml. */
export function listContractViolations(exchanges) {
  return exchanges.flatMap((exchange) =>
    listExchangeViolations(exchange).map((violation) => `${exchange.operation}: ${violation}`)
  );
}
