/** Repairs punctuation that the module misprints, or that belonged to the references after `label`. */
export function correctPunctuation(label: string): string {
  return (
    balanceParentheses(label)
      .replace(/^”/, '“')
      .replace(/[,;]”$/, '”')
      // "A Jewish rabbi -Becomes a disciple" is two printed lines.
      .replace(/ -(?=[A-Z])/g, '. ')
      // Parentheses around a whole label or its first sentence, as in "(Brother of Goliath)", mark a definition.
      .replace(/^\(((?:[^()]|\([^()]*\))*?)[.,]?\)(?=$|\. )/, '$1')
  );
}

/** Drops each unmatched ")" and closes each unmatched "(" at the end of `text`. */
function balanceParentheses(text: string): string {
  let balancedText = '';
  let depth = 0;
  for (const character of text) {
    if (character === ')' && depth === 0) continue;
    if (character === '(') depth++;
    if (character === ')') depth--;
    balancedText += character;
  }
  return balancedText + ')'.repeat(depth);
}
