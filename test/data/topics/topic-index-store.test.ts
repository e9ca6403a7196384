import { openNodeDatabase } from '../../../scripts/node-database';
import {
  findTopicForQuery,
  listFeaturedThemes,
  listThemes,
  listTopicsByLetter,
  searchTopics,
} from '../../../src/data/topics/topic-index-store';
import type { Database } from '../../../src/services/database';

let database: Database;

beforeAll(async () => {
  database = await openNodeDatabase();
});

afterAll(() => database.closeConnection());

function listTitles(topics: readonly { title: string }[]) {
  return topics.map((topic) => topic.title);
}

describe('findTopicForQuery', () => {
  it.each([
    ['forgiveness', 'Forgiveness'],
    ['forgive', 'Forgiveness'],
    ['worried', 'Anxiety'],
    ['verses about anxiety', 'Anxiety'],
    ['What does the Bible say about money?', 'Money'],
    ['what does the bible say about God', 'God'],
    ['healing bible verses', 'Healing'],
    ['I feel so alone', 'Loneliness'],
    ['sadness and depression', 'Depression'],
    ['worrying about the future', 'Anxiety'],
    ["god's love", 'God’s love'],
    ["god's goodness", 'Goodness of God'],
    ['hope for the future', 'Hope'],
    ['prayer for strength', 'Strength'],
    ['how to forgive someone', 'Forgiveness'],
    ['struggling with addiction', 'Addiction'],
    ['feeling lost', 'Guidance'],
    ['suicide', 'Depression'],
    ['fear of the Lord', 'Fear of God'],
    ['riches', 'Money'],
    ['dreams', 'Dream'],
    ['bethel', 'Beth-el'],
    ['mount of olives', 'Olives, Mount of'],
    ['murder', 'Homicide'],
    ['parables of jesus', 'Parables of Jesus'],
  ])('resolves "%s" to %s', async (query, expectedTitle) => {
    expect(await findTopicForQuery(database, query)).toMatchObject({ title: expectedTitle });
  });

  it.each([
    ['anxeity', 'Anxiety'],
    ['forgivness', 'Forgiveness'],
    ['verses about lonliness', 'Loneliness'],
    ['Nebuchadnezer', 'Nebuchadnezzar'],
  ])('resolves the misspelled "%s" to %s', async (query, expectedTitle) => {
    expect(await findTopicForQuery(database, query)).toMatchObject({ title: expectedTitle });
  });

  it.each(['Elohim', 'Allah', 'Iran', 'Hindu'])('does not correct "%s" to a short heading', async (query) => {
    expect(await findTopicForQuery(database, query)).toBeNull();
  });

  it.each(['anxie', 'grade'])('does not correct "%s", which is a word or the start of one', async (query) => {
    expect(await findTopicForQuery(database, query)).toBeNull();
  });

  it.each(['', 'the', 'jesus wept', 'John 3', 'what does the bible say about xylophones', 'bible about xylophones'])(
    'finds no topic for "%s"',
    async (query) => {
      expect(await findTopicForQuery(database, query)).toBeNull();
    },
  );
});

describe('searchTopics', () => {
  it('lists a theme before other titles with the prefix', async () => {
    expect(listTitles(await searchTopics(database, 'forg'))).toEqual(['Forgiveness', 'Forgery', 'Forgetting God']);
  });

  it('matches the prefix of a theme alias', async () => {
    expect(listTitles(await searchTopics(database, 'worri'))).toEqual(['Anxiety']);
  });

  it('matches a later word of a title', async () => {
    expect(listTitles(await searchTopics(database, 'priscil'))).toContain('Aquila and Priscilla');
  });

  it('lists a named topic once', async () => {
    expect(listTitles(await searchTopics(database, 'loneliness'))).toEqual(['Loneliness']);
  });

  it.each(['*', '[?]', "'; --"])('matches nothing for %s', async (searchText) => {
    expect(await searchTopics(database, searchText)).toEqual([]);
  });
});

it('lists a letter in alphabetical order', async () => {
  const titles = listTitles(await listTopicsByLetter(database, 'A'));

  expect(titles.slice(0, 3)).toEqual(['Aaron', 'Abaddon', 'Abagtha']);
});

it('has no topic under X, which the letter filter omits', async () => {
  expect(await listTopicsByLetter(database, 'X')).toEqual([]);
});

it('has at least 60 themes', async () => {
  expect((await listThemes(database)).length).toBeGreaterThanOrEqual(60);
});

it('lists the featured themes in display order', async () => {
  expect(listTitles(await listFeaturedThemes(database)).join(' ')).toBe(
    'Hope Prayer Forgiveness Anxiety Wisdom Grief Gratitude Patience Marriage Courage Peace',
  );
});
