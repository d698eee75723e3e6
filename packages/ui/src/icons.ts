// One import an icon: Metro would otherwise bundle all of lucide.
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import AtSign from "lucide-react-native/icons/at-sign";
import Ban from "lucide-react-native/icons/ban";
import Bot from "lucide-react-native/icons/bot";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChartColumn from "lucide-react-native/icons/chart-column";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Circle from "lucide-react-native/icons/circle";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Copy from "lucide-react-native/icons/copy";
import CopyPlus from "lucide-react-native/icons/copy-plus";
import Crown from "lucide-react-native/icons/crown";
import Download from "lucide-react-native/icons/download";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import ExternalLink from "lucide-react-native/icons/external-link";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import FingerprintPattern from "lucide-react-native/icons/fingerprint-pattern";
import Globe from "lucide-react-native/icons/globe";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import HandCoins from "lucide-react-native/icons/hand-coins";
import Heading from "lucide-react-native/icons/heading";
import Image from "lucide-react-native/icons/image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Inbox from "lucide-react-native/icons/inbox";
import Info from "lucide-react-native/icons/info";
import KeyRound from "lucide-react-native/icons/key-round";
import Link from "lucide-react-native/icons/link";
import Link2Off from "lucide-react-native/icons/link-2-off";
import List from "lucide-react-native/icons/list";
import ListChecks from "lucide-react-native/icons/list-checks";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import ListPlus from "lucide-react-native/icons/list-plus";
import Lock from "lucide-react-native/icons/lock";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MessageSquare from "lucide-react-native/icons/message-square";
import Monitor from "lucide-react-native/icons/monitor";
import Palette from "lucide-react-native/icons/palette";
import Pencil from "lucide-react-native/icons/pencil";
import Phone from "lucide-react-native/icons/phone";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import Receipt from "lucide-react-native/icons/receipt";
import Redo2 from "lucide-react-native/icons/redo-2";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Rocket from "lucide-react-native/icons/rocket";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Rows3 from "lucide-react-native/icons/rows-3";
import Search from "lucide-react-native/icons/search";
import Send from "lucide-react-native/icons/send";
import Settings2 from "lucide-react-native/icons/settings-2";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Signpost from "lucide-react-native/icons/signpost";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkles from "lucide-react-native/icons/sparkles";
import SquareStack from "lucide-react-native/icons/square-stack";
import Table from "lucide-react-native/icons/table";
import TextAlignStart from "lucide-react-native/icons/text-align-start";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Type from "lucide-react-native/icons/type";
import Undo2 from "lucide-react-native/icons/undo-2";
import Unplug from "lucide-react-native/icons/unplug";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import Webhook from "lucide-react-native/icons/webhook";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";

export const icons = {
  "arrow-down": ArrowDown,
  "arrow-down-to-line": ArrowDownToLine,
  "arrow-right": ArrowRight,
  "arrow-up": ArrowUp,
  "arrow-up-down": ArrowUpDown,
  "arrow-up-to-line": ArrowUpToLine,
  "at-sign": AtSign,
  ban: Ban,
  bot: Bot,
  calendar: Calendar,
  "calendar-clock": CalendarClock,
  "chart-column": ChartColumn,
  check: Check,
  "chevron-down": ChevronDown,
  "chevron-left": ChevronLeft,
  "chevron-right": ChevronRight,
  "chevron-up": ChevronUp,
  circle: Circle,
  "circle-alert": CircleAlert,
  "circle-check": CircleCheck,
  "circle-user-round": CircleUserRound,
  "clipboard-list": ClipboardList,
  "clipboard-paste": ClipboardPaste,
  clock: Clock,
  "cloud-off": CloudOff,
  copy: Copy,
  "copy-plus": CopyPlus,
  crown: Crown,
  download: Download,
  ellipsis: Ellipsis,
  "ellipsis-vertical": EllipsisVertical,
  "external-link": ExternalLink,
  eye: Eye,
  "eye-off": EyeOff,
  "fingerprint-pattern": FingerprintPattern,
  globe: Globe,
  "grip-vertical": GripVertical,
  "hand-coins": HandCoins,
  heading: Heading,
  image: Image,
  "image-plus": ImagePlus,
  inbox: Inbox,
  info: Info,
  "key-round": KeyRound,
  link: Link,
  "link-2-off": Link2Off,
  list: List,
  "list-checks": ListChecks,
  "list-ordered": ListOrdered,
  "list-plus": ListPlus,
  lock: Lock,
  "lock-keyhole": LockKeyhole,
  "log-out": LogOut,
  mail: Mail,
  "message-square": MessageSquare,
  monitor: Monitor,
  palette: Palette,
  pencil: Pencil,
  phone: Phone,
  plus: Plus,
  "qr-code": QrCode,
  receipt: Receipt,
  "redo-2": Redo2,
  "refresh-cw": RefreshCw,
  rocket: Rocket,
  "rotate-ccw": RotateCcw,
  "rows-3": Rows3,
  search: Search,
  send: Send,
  "settings-2": Settings2,
  share: Share,
  "shield-check": ShieldCheck,
  "shopping-bag": ShoppingBag,
  signpost: Signpost,
  smartphone: Smartphone,
  sparkles: Sparkles,
  "square-stack": SquareStack,
  table: Table,
  "text-align-start": TextAlignStart,
  "trash-2": Trash2,
  "triangle-alert": TriangleAlert,
  type: Type,
  "undo-2": Undo2,
  unplug: Unplug,
  "user-plus": UserPlus,
  users: Users,
  wallet: Wallet,
  webhook: Webhook,
  "wifi-off": WifiOff,
  x: X,
};

export type IconName = keyof typeof icons;
