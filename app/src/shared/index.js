export { Icon } from './basics/Icon';
export { Bleed, Divider, Dot, Row, Stack } from './basics/layout';
export { Logo } from './basics/Logo';
export { Text } from './basics/Text';
export { Button, TextLink } from './buttons/Button';
export { IconButton } from './buttons/IconButton';
export { Shortcut, ShortcutRow } from './buttons/Shortcut';
export { Tappable } from './buttons/Tappable';
export { Chip, Chips } from './choices/Chips';
export { PercentTrack } from './choices/PercentTrack';
export { RadioGroup } from './choices/RadioGroup';
export { Segmented } from './choices/Segmented';
export { Tabs } from './choices/Tabs';
export { Checkbox, Switch } from './choices/toggles';
export { AdviceNotice } from './content/AdviceNotice';
export { Badge, Change, ChangeBadge, NO_FIGURE, toneOf } from './content/badges';
export { Banner } from './content/Banner';
export { Conversation } from './content/Conversation';
export { BigFigure, Stat, StatRow, ValueRow } from './content/figures';
export { HelpLink } from './content/HelpLink';
export { Panel, Section } from './content/Panel';
export { Timeline } from './content/Timeline';
export { CodeField } from './fields/CodeField';
export { DateField } from './fields/DateField';
export { FieldError, FieldFrame } from './fields/FieldFrame';
export { useErrorInView } from './fields/FormScroller';
export { fieldProps, validateWith } from './fields/forms';
export { SearchButton, SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { asTyped, readNumber } from './fields/numbers';
export { StepperField } from './fields/StepperField';
export { NumberField, PasswordField, TextField } from './fields/TextField';
export { useSettled } from './fields/useSettled';
export { Columns } from './frames/Columns';
export { Rail, RailItem } from './frames/Rail';
export { Screen, ScrollBody, usePullToRefresh } from './frames/Screen';
export { useArrivalFocus } from './frames/useArrivalFocus';
export { Toolbar } from './frames/Toolbar';
export { AllocationBar, Donut, Legend, ProgressBar } from './graphics/allocation';
export { IconCircle, initialsOf, PersonAvatar } from './graphics/avatars';
export { InstrumentAvatar } from './graphics/InstrumentAvatar';
export { LineChart } from './graphics/LineChart';
export { seriesColor, useMeasuredWidth } from './graphics/plotting';
export { QrCode } from './graphics/QrCode';
export { Sparkline } from './graphics/Sparkline';
export { BackContext, DockContext, useKit } from './kitContext';
export { KitProvider } from './KitProvider';
export { EndlessList } from './lists/EndlessList';
export { ListRow } from './lists/ListRow';
export { SCREENFUL, Shortened } from './lists/Shortened';
export { Table } from './lists/Table';
export { useConfirm, useConfirmDestructive } from './overlays/confirm';
export { Dialog } from './overlays/Dialog';
export { OptionSheet } from './overlays/OptionSheet';
export { Sheet } from './overlays/Sheet';
export { showFailure } from './overlays/showFailure';
export { showToast } from './overlays/toast';
export { AfterPaint } from './states/AfterPaint';
export { EmptyState, ErrorState, OfflineState } from './states/messages';
export { itemsOf, QueryView } from './states/QueryView';
export { Bone, ListSkeleton, PageSkeleton, Skeleton } from './states/Skeleton';
export { kitStrings } from './strings';
export {
  formatClock,
  formatDay,
  formatExactMoment,
  formatFullMoment,
  formatMoment,
  formatWeekdayClock,
  momentColumn,
} from './times';
