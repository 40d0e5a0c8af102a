type Fields = Record<string, unknown>;

/** The newer values, with whatever was typed over the older ones kept on top. */
export function keepEdits<Typed extends Fields>(typed: Typed, older: Typed, newer: Typed): Typed {
  const merged = Object.entries(typed).map(([name, value]) => {
    if (typeof value !== 'object') return [name, value === older[name] ? newer[name] : value];
    return [name, keepEdits(value as Fields, older[name] as Fields, newer[name] as Fields)];
  });
  return Object.fromEntries(merged) as Typed;
}

/** The parsed values of only what was edited, so that saving undoes nothing of a colleague's. */
export function onlyEdited<Parsed extends Fields>(
  parsed: Parsed,
  typed: Fields,
  shown: Fields,
): Partial<Parsed> {
  const edited = Object.entries(parsed).flatMap(([name, value]): [string, unknown][] => {
    if (typeof typed[name] !== 'object') return typed[name] === shown[name] ? [] : [[name, value]];
    const within = onlyEdited(value as Fields, typed[name] as Fields, shown[name] as Fields);
    return Object.keys(within).length > 0 ? [[name, within]] : [];
  });
  return Object.fromEntries(edited) as Partial<Parsed>;
}
