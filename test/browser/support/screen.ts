const byRole = (role) => (within, name) => within.getByRole(role, { name, exact: true });

// A name is matched whole, unless it is a regular expression.
export const button = byRole('button');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const textbox = byRole('textbox');
export const tab = (page, name) => page.getByRole('tab', { name });

/** Screens that were left stay in the page, hidden. */
export const text = (within, words) => within.getByText(words).filter({ visible: true });
