import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { z } from 'zod';
import {
  chargeAnswerSchema,
  setupSchema,
  type ChargeAnswer,
  type ChargeRequest,
  type Setup,
  type SetupRequest,
} from './processorProtocol';

/** Every call is safe to repeat. One that rejects may still have taken effect. */
export interface Processor {
  createSetup(request: SetupRequest): Promise<Setup>;
  /** Undefined when the set-up is unknown, has lapsed or is another customer's. */
  findSetup(id: string, customer: string): Promise<Setup | undefined>;
  charge(key: string, request: ChargeRequest): Promise<ChargeAnswer>;
  /** Undefined when the processor has not seen the key, which does not mean that it never will. */
  findCharge(key: string): Promise<ChargeAnswer | undefined>;
  /** Stops the key from ever succeeding, unless it already has. */
  voidCharge(key: string): Promise<ChargeAnswer>;
  refund(key: string): Promise<ChargeAnswer>;
  removeCard(id: string): Promise<void>;
}

/** The processor gave no usable answer, so the outcome of the call is unknown. */
export class ProcessorError extends Error {
  override name = 'ProcessorError';
}

interface ProcessorOptions {
  url: string;
  key: string;
  timeoutMs?: number;
}

const IDLE_SOCKET_MS = 4000;

export function createProcessor({ url, key, timeoutMs = 8000 }: ProcessorOptions): Processor {
  const base = url.replace(/\/$/, '');
  // Node's own client costs a third of what fetch does per call, and a charge is on the checkout path.
  const transport = base.startsWith('https:') ? https : http;
  const agent = new transport.Agent({ keepAlive: true, timeout: IDLE_SOCKET_MS });

  async function exchange(method: string, path: string, body?: object) {
    const headers = { authorization: `Bearer ${key}`, ...(body && { 'content-type': 'application/json' }) };
    const request = transport.request(base + path, { method, headers, agent });
    const timer = setTimeout(() => request.destroy(new Error(`no answer in ${timeoutMs} ms`)), timeoutMs);
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        request.on('response', resolve).on('error', reject).end(JSON.stringify(body));
      });
      return { status: response.statusCode ?? 0, content: await text(response) };
    } finally {
      clearTimeout(timer);
    }
  }

  /** A 404 is read as undefined, which only an optional `schema` accepts. */
  async function call<Answer>(schema: z.ZodType<Answer>, method: string, path: string, body?: object) {
    try {
      const { status, content } = await exchange(method, path, body);
      if (status === 404 && method === 'GET') return schema.parse(undefined);
      if (status >= 300) throw new Error(`HTTP ${status}`);
      return schema.parse(status === 204 ? undefined : JSON.parse(content));
    } catch (error) {
      // The path and the answer hold tokens, so neither goes into a message that will be logged.
      const outsideProtocol = error instanceof z.ZodError || error instanceof SyntaxError;
      const reason = outsideProtocol ? 'an answer outside the protocol' : (error as Error).message;
      throw new ProcessorError(`The card processor failed on ${method} /${path.split('/')[1]}: ${reason}`);
    }
  }

  const optionalSetup = setupSchema.optional();
  const optionalAnswer = chargeAnswerSchema.optional();
  const escape = encodeURIComponent;

  return {
    createSetup: (request) => call(setupSchema, 'POST', '/setups', request),
    findSetup: (id, customer) =>
      call(optionalSetup, 'GET', `/setups/${escape(id)}?customer=${escape(customer)}`),
    charge: (chargeKey, request) => call(chargeAnswerSchema, 'PUT', `/charges/${chargeKey}`, request),
    findCharge: (chargeKey) => call(optionalAnswer, 'GET', `/charges/${chargeKey}`),
    voidCharge: (chargeKey) => call(chargeAnswerSchema, 'POST', `/charges/${chargeKey}/void`),
    refund: (chargeKey) => call(chargeAnswerSchema, 'POST', `/charges/${chargeKey}/refund`),
    removeCard: (id) => call(z.void(), 'DELETE', `/cards/${escape(id)}`),
  };
}
