export { Button, type Action } from "./controls/button";
export { Checkbox } from "./controls/checkbox";
export { Chip, ChipRow } from "./controls/chip";
export { IconButton } from "./controls/icon-button";
export { Segmented } from "./controls/segmented";
export { SlideArea } from "./controls/slide-area";
export { Switch } from "./controls/switch";
export { Tappable } from "./controls/tappable";
export { Avatar } from "./display/avatar";
export { Banner } from "./display/banner";
export { EmptyState, ErrorState } from "./display/empty-state";
export { Icon, IconTile } from "./display/icon";
export { Skeleton, Spinner } from "./display/loading";
export { Mark } from "./display/mark";
export { Pill } from "./display/pill";
export { Progress } from "./display/progress";
export { Stat } from "./display/stat";
export { Text } from "./display/text";
export { Trend } from "./display/trend";
export { CodeField } from "./fields/code-field";
export { ColorField } from "./fields/color-field";
export { DateTimeField } from "./fields/date-time-field";
export { Field } from "./fields/field";
export { SearchField } from "./fields/search-field";
export { Select, SelectSheet } from "./fields/select";
export { TextField, type TextFieldProps } from "./fields/text-field";
export type { IconName } from "./icons";
export { Card } from "./layout/card";
export { Divider } from "./layout/divider";
export { Grid } from "./layout/grid";
export { Group } from "./layout/group";
export { ListRow } from "./layout/list-row";
export { AboveTabBar, listPadding, Screen } from "./layout/screen";
export { Row, Stack } from "./layout/stack";
export { TabBar } from "./layout/tab-bar";
export { confirm } from "./overlays/confirm";
export { Menu, type MenuItem } from "./overlays/menu";
export { Sheet, SheetSeries } from "./overlays/sheet";
export { useScrollSheetToEnd } from "./overlays/sheet-panel";
export { toast } from "./overlays/toast";
export { announce } from "./platform/announce";
export { haptics } from "./platform/haptics";
export { useIsKeyboardUp } from "./platform/use-is-keyboard-up";
export { useIsWide } from "./platform/use-is-wide";
export { useReducedMotion } from "./platform/use-reduced-motion";
export { useSpoken } from "./platform/use-spoken";
export { makeStyles, useTheme, type Theme } from "./theme/theme";
export {
  DURATION_MS,
  MAX_FONT_SCALE,
  PREVIEW_WIDTH_PT,
  radius,
  space,
  TOUCH_PT,
} from "./theme/tokens";
export type { Ink, Tone } from "./theme/tone";
export { UiProvider } from "./ui-provider";
