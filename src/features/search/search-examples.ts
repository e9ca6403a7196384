export interface SearchExample {
  query: string;
  description: string;
}

/** Shown in place of the recent searches while there are none. */
export const INTRODUCTORY_EXAMPLES: readonly SearchExample[] = [
  { query: 'forgive', description: 'A word, in all its forms' },
  { query: 'love is patient', description: 'A verse, however you remember it' },
  { query: 'Psalm 23', description: 'A chapter or a verse' },
];

export const SYNTAX_EXAMPLES: readonly SearchExample[] = [
  { query: 'faith hope love', description: 'Verses with all of these words' },
  { query: '“living water”', description: 'Quotes find the exact phrase' },
  { query: 'mercy OR grace', description: 'OR, in capitals, finds either word' },
  { query: 'shepherd -sheep', description: 'A minus sign leaves a word out' },
  { query: 'right* judge', description: 'A star stands for any ending' },
  { query: 'Eph 4:31-32', description: 'A reference finds the passage' },
];
