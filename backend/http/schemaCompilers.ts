import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Compiled on first use, which keeps the routes that are seldom called out of start-up. */
function compiled(schema: z.ZodType) {
  let fast: z.ZodType | undefined;
  return () => (fast ??= z.compile(schema));
}

export function checkRequest(route: Parameters<typeof validatorCompiler>[0]) {
  const schema = compiled(route.schema as z.ZodType);
  return (data: unknown) => validatorCompiler({ ...route, schema: schema() })(data);
}

/** Checks a reply and drops the fields that its schema leaves out. The provider's own encodes, which zod cannot compile. */
export function writeReply(route: { schema: z.ZodType }) {
  const schema = compiled(route.schema);
  return (data: unknown) => JSON.stringify(schema().parse(data));
}
