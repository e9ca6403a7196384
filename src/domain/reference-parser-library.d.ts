// The package types only its ES module build. The CommonJS build loads in Metro, Jest and tsx with no transform.
declare module 'bible-passage-reference-parser/cjs/en_bcv_parser.js' {
  /** `b` is an OSIS book identifier. An invalid passage can lack the chapter `c` or the verse `v`. */
  export interface PassageBoundary {
    b: string;
    c?: number;
    v?: number;
  }

  export interface Passage {
    start: PassageBoundary;
    end: PassageBoundary;
  }

  export class bcv_parser {
    set_options(options: Record<string, string>): this;
    parse(text: string): this;
    /** `indices` are the start and end offsets of a sequence of passages in the parsed text. */
    parsed_entities(): { indices: [number, number]; entities: Passage[] }[];
    /** `chapters` maps an OSIS book identifier to the verse count of each chapter. */
    translation_info(versification: string): { chapters: Record<string, number[]> };
  }
}
