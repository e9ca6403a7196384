import { getTopicKey, getTopicSlug, listKeyInflections, listQueryKeys } from '../../../src/domain/topics/topic-key';

it.each(['Self-control', 'self control', ' SELF–CONTROL! ', 'sélf contröl'])(
  'gives "%s" the key selfcontrol',
  (name) => {
    expect(getTopicKey(name)).toBe('selfcontrol');
  },
);

it('drops the apostrophe from a slug', () => {
  expect(getTopicSlug('God’s love')).toBe('gods-love');
});

it.each([
  ['dreams', 'dream'],
  ['enemies', 'enemy'],
  ['churches', 'church'],
  ['army', 'armies'],
  ['miracle', 'miracles'],
])('inflects %s to %s', (key, expectedInflection) => {
  expect(listKeyInflections(key)).toContain(expectedInflection);
});

it('lists the whole query before a key without its stop words', () => {
  expect(listQueryKeys('God is love')[0]).toBe('godislove');
});

it.each([
  ['is empty', ''],
  ['has only punctuation', '"*?'],
  ['has two letters', 'so'],
  ['excludes a word', '-fear'],
  ['has 250 words', 'the '.repeat(250)],
])('lists no keys when the query %s', (_description, query) => {
  expect(listQueryKeys(query)).toEqual([]);
});
