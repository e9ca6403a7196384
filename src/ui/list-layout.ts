/**
 * FlashList's `overrideProps` for a list that fills the screen when it mounts. By default FlashList adds two rows in
 * each layout pass, and every pass is a render and a synchronous measurement before the first paint.
 */
export const SINGLE_BATCH_LAYOUT = { initialDrawBatchSize: 20 };
