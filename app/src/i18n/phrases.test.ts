import ts from 'typescript';
import { expect, test } from 'vitest';

// Read as text, because some tables of phrases are private to their module.
const sources = import.meta.glob(['./locales/*.ts', '../../../{core,server/src}/*/{problems,words}.ts'], {
  query: '?raw',
  import: 'default',
  eager: true,
});

function phrasesIn(node) {
  if (
    ts.isArrayLiteralExpression(node) &&
    node.elements.length === 2 &&
    node.elements.every(ts.isStringLiteralLike)
  )
    return [node.elements.map(({ text }) => text)];
  return node.getChildren().flatMap(phrasesIn);
}

const placeholders = (text) => [...new Set(text.match(/(?<={{)\w+/g))].sort().join();

test.each(Object.keys(sources))('each phrase of %s has the same placeholders in both languages', (file) => {
  const phrases = phrasesIn(ts.createSourceFile(file, sources[file], ts.ScriptTarget.Latest, true));
  expect(phrases).not.toHaveLength(0);
  expect(
    phrases.filter(([english, filipino]) => !filipino || placeholders(english) !== placeholders(filipino)),
  ).toEqual([]);
});
