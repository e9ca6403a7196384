export interface Credit {
  name: string;
  description: string;
  terms: string;
}

export const CREDIT_SECTIONS: readonly { title: string; credits: readonly Credit[] }[] = [
  {
    title: 'Bible texts',
    credits: [
      {
        name: 'American Standard Version',
        description:
          'The 1901 text that you read and search offline, with misprints corrected against OpenBible.info’s edition.',
        terms: 'Public domain',
      },
      {
        name: 'King James Version',
        description: 'The 1769 text. An online translation, and a guide to paragraph breaks.',
        terms: 'Public domain',
      },
      {
        name: 'World English Bible',
        description: 'An online translation, and a guide to paragraph breaks.',
        terms: 'Public domain',
      },
    ],
  },
  {
    title: 'Study helps',
    credits: [
      {
        name: 'Treasury of Scripture Knowledge',
        description:
          'The cross references in Related verses, through MetaV and TextTree. This app groups and ranks them.',
        terms: 'MetaV: CC BY-SA 3.0 · TextTree: MIT License',
      },
      {
        name: 'Nave’s Topical Bible',
        description: 'The topics, compiled by Orville J. Nave in 1896, from the SWORD Project’s edition.',
        terms: 'Public domain',
      },
      {
        name: 'SCOWL word lists',
        description: 'Spelling in search. © 2000–2016 Kevin Atkinson.',
        terms: 'Free to use and distribute with its notice',
      },
      {
        name: 'Themes, daily verses and the plan',
        description: 'An AI model selected these passages for this app. The words are always the Bible’s own.',
        terms: 'Selected by an AI model',
      },
    ],
  },
  {
    title: 'Type and icons',
    credits: [
      { name: 'Literata', description: '© 2017 The Literata Project Authors.', terms: 'SIL Open Font License 1.1' },
      { name: 'Inter', description: '© 2020 The Inter Project Authors.', terms: 'SIL Open Font License 1.1' },
      {
        name: 'Lucide',
        description: '© 2026 Lucide Icons and Contributors. Some icons derive from Feather, © 2013–present Cole Bemis.',
        terms: 'Lucide: ISC License · Feather: MIT License',
      },
    ],
  },
];
