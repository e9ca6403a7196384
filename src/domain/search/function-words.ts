const FUNCTION_WORDS = new Set(
  `a about all also am an and any are as at be because been but by can could did do even for from had has have he her
   here him his how i if in into is it its let may me might my no nor not now o of on or our out shall she should so than
   that the thee their them then there therefore these they this those thou thy to unto up upon us was we were what when
   where which who whom whose will with would ye yet you your`.split(/\s+/),
);

const UBIQUITOUS_WORDS = new Set(['the', 'and', 'of', 'to', 'in', 'that', 'a', 'for']);

/** Words that translations exchange freely, each with the one that stands for it in the KJV and WEB columns. */
const INTERCHANGEABLE_LEMMAS = new Map([
  ['jehovah', 'lord'],
  ['yahweh', 'lord'],
  ['yah', 'lord'],
  ['shall', 'will'],
]);

/** Returns true for articles, pronouns, prepositions and the like, which do not identify a verse by themselves. */
export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}

/** Returns true for the function words that are in so many verses that they only count as part of a phrase. */
export function isUbiquitousWord(word: string): boolean {
  return UBIQUITOUS_WORDS.has(word);
}

/** Returns the lemma under which suggestions compare `lemma` across translations. */
export function getWordingLemma(lemma: string): string {
  return INTERCHANGEABLE_LEMMAS.get(lemma) ?? lemma;
}
