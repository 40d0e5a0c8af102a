/** A named style for each token. The web draws styles from a sheet faster than inline ones. */
export function stylesFor<Name extends string, Token, Style>(
  tokens: Record<Name, Token>,
  styleOf: (token: Token) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Token>(tokens).map(([name, token]) => [name, styleOf(token)]);
  return Object.fromEntries(styles) as Record<Name, Style>;
}
