const byRole = (role) => (within, name) => within.getByRole(role, { name, exact: true });

// A name is matched whole, unless it is a regular expression.
export const button = byRole('button');
export const card = byRole('group');
export const dialog = byRole('dialog');
export const heading = byRole('heading');
export const picture = byRole('img');
export const radio = byRole('radio');
export const searchbox = byRole('searchbox');
export const textbox = byRole('textbox');

// These names can end in a count or a hint.
export const tab = (page, name) => page.getByRole('tab', { name });
export const toggle = (within, name) => within.getByRole('switch', { name });

export const banner = (page) => page.getByRole('status').last().getByRole('button');
export const linesOf = (page, name) => page.getByRole('list', { name }).getByRole('listitem');

/** Screens that were left stay in the page, hidden. */
export const text = (within, words) => within.getByText(words).filter({ visible: true });
