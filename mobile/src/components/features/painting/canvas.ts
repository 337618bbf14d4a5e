/** The colour of the paper that every sketch is drawn on, in both themes. */
export const PAPER = '#f2e9d9';
