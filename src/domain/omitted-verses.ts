/** The verse numbers that the ASV skips, in canonical order. They have no row in `verses`. */
export const OMITTED_VERSE_IDS: readonly number[] = [
  40_017_021, // Matthew 17:21
  40_018_011, // Matthew 18:11
  40_023_014, // Matthew 23:14
  41_007_016, // Mark 7:16
  41_009_044, // Mark 9:44
  41_009_046, // Mark 9:46
  41_011_026, // Mark 11:26
  41_015_028, // Mark 15:28
  42_017_036, // Luke 17:36
  42_023_017, // Luke 23:17
  43_005_004, // John 5:4
  44_008_037, // Acts 8:37
  44_015_034, // Acts 15:34
  44_024_007, // Acts 24:7
  44_028_029, // Acts 28:29
  45_016_024, // Romans 16:24
];

export const OMITTED_VERSE_EXPLANATION =
  'The ASV leaves this verse out because the early manuscripts that its translators followed don’t have it.';

export function isOmittedVerse(verseId: number): boolean {
  return OMITTED_VERSE_IDS.includes(verseId);
}
