export interface LengthStatus {
  characterCount: number;
  limit: number;
  isNearLimit: boolean;
  isOverLimit: boolean;
}

const NEAR_LIMIT_CHARACTER_COUNT = 500;

/**
 * Compares `text` with `maxLength`. When a merge made `savedText` longer than that, the limit is the next multiple of
 * `maxLength`, so the user can edit the merged text without first shortening it.
 */
export function getLengthStatus(text: string, savedText: string, maxLength: number): LengthStatus {
  const characterCount = countCodePoints(text);
  const limit = maxLength * Math.max(1, Math.ceil(countCodePoints(savedText) / maxLength));
  return {
    characterCount,
    limit,
    isNearLimit: characterCount >= limit - NEAR_LIMIT_CHARACTER_COUNT,
    isOverLimit: characterCount > limit,
  };
}

function countCodePoints(text: string): number {
  const surrogatePairCount = text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0;
  return text.length - surrogatePairCount;
}
