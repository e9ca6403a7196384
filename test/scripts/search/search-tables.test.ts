import { readWordMappings } from '../../../scripts/database/search/list-files';
import { loadLexicon } from '../../../src/data/search/lexicon-store';
import { loadPostingLists, VERSE_INDEXES_SQL } from '../../../src/data/search/posting-list-store';
import {
  createExactTerm,
  createLemmaTerm,
  createPrefixTerm,
  type IndexTerm,
} from '../../../src/domain/search/index-term';
import { isAsvForm } from '../../../src/domain/search/lexicon';
import { splitWords } from '../../../src/domain/search/normalizer';
import { getPostingList } from '../../../src/domain/search/posting-list';
import { openInstrumentedDatabase } from '../../support/test-database';

const { database } = openInstrumentedDatabase();

async function queryFullTextIndex(term: IndexTerm): Promise<number[]> {
  const [row] = await database.selectRows<{ verseIndexes: string }>(
    `SELECT ${VERSE_INDEXES_SQL} AS verseIndexes
     FROM json_each(?) AS term JOIN precomputed_terms ON expression = term.value ->> 'expression'`,
    [JSON.stringify([term])],
  );
  return JSON.parse(row!.verseIndexes);
}

it('exposes the text, the book and the testament through verses_fts', async () => {
  const rows = await database.selectRows(
    `SELECT rowid AS id, text, book_id, testament FROM verses_fts('"Jesus wept"')`,
  );

  expect(rows).toEqual([{ id: 43_011_035, text: 'Jesus wept.', book_id: 43, testament: 'NT' }]);
});

it.each([createLemmaTerm(['love']), createLemmaTerm(['heart']), createLemmaTerm(['shepherd'])])(
  'stores FTS5’s own ranking for $expression',
  async (term) => {
    const { ranking } = getPostingList(term, await loadPostingLists(database, [term]));

    expect([...ranking!]).toEqual(await queryFullTextIndex(term));
  },
);

it.each([
  createLemmaTerm(['say']),
  createLemmaTerm(['of', 'god']),
  createPrefixTerm(['wh']),
  createPrefixTerm(['lov']),
  createExactTerm(['of', 'the']),
])('stores FTS5’s own verses for $expression', async (term) => {
  const { verseSet } = getPostingList(term, await loadPostingLists(database, [term]));

  expect(verseSet.array()).toEqual(await queryFullTextIndex({ ...term, isRanked: false }));
});

it('offers only words that the ASV uses in place of a modern word', async () => {
  const offeredWords = readWordMappings('modern-words.txt').flatMap(([, asvWords]) => asvWords);
  const forms = offeredWords.flatMap(splitWords).map(({ form }) => form);

  const lexicon = await loadLexicon(database, forms);

  expect(forms.filter((form) => !isAsvForm(lexicon, form))).toEqual([]);
});

it.each([
  ['lovedst', 'love'],
  ['sinneth', 'sin'],
  ['crieth', 'cry'],
  ['hoped', 'hope'],
  ['pharisees', 'pharisee'],
  ['honoured', 'honor'],
  ['greatest', 'greatest'],
  ['nazareth', 'nazareth'],
  ['seething', 'seethe'],
  ['wicked', 'wicked'],
])('gives %s the lemma %s', async (form, expectedLemma) => {
  const lexicon = await loadLexicon(database, [form]);

  expect(lexicon.get(form)?.lemma).toBe(expectedLemma);
});
