// Icons are imported singly: the package index would put all 1,500 in the bundle.
import { AppleLogoIcon } from "phosphor-react-native/src/icons/AppleLogo";
import { ArrowClockwiseIcon } from "phosphor-react-native/src/icons/ArrowClockwise";
import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { ArrowRightIcon } from "phosphor-react-native/src/icons/ArrowRight";
import { ArrowUpIcon } from "phosphor-react-native/src/icons/ArrowUp";
import { BellIcon } from "phosphor-react-native/src/icons/Bell";
import { BellSlashIcon } from "phosphor-react-native/src/icons/BellSlash";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import { CalendarDotsIcon } from "phosphor-react-native/src/icons/CalendarDots";
import { CameraIcon } from "phosphor-react-native/src/icons/Camera";
import { CaretDownIcon } from "phosphor-react-native/src/icons/CaretDown";
import { CaretLeftIcon } from "phosphor-react-native/src/icons/CaretLeft";
import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { ClockIcon } from "phosphor-react-native/src/icons/Clock";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { CreditCardIcon } from "phosphor-react-native/src/icons/CreditCard";
import { CurrencyGbpIcon } from "phosphor-react-native/src/icons/CurrencyGbp";
import { EnvelopeSimpleIcon } from "phosphor-react-native/src/icons/EnvelopeSimple";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { GoogleLogoIcon } from "phosphor-react-native/src/icons/GoogleLogo";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { HandPalmIcon } from "phosphor-react-native/src/icons/HandPalm";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { LockSimpleIcon } from "phosphor-react-native/src/icons/LockSimple";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { RepeatIcon } from "phosphor-react-native/src/icons/Repeat";
import { SignOutIcon } from "phosphor-react-native/src/icons/SignOut";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import { SunIcon } from "phosphor-react-native/src/icons/Sun";
import { TextAaIcon } from "phosphor-react-native/src/icons/TextAa";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { XIcon } from "phosphor-react-native/src/icons/X";

export const icons = {
  add: PlusIcon,
  alert: WarningCircleIcon,
  apple: AppleLogoIcon,
  arrowRight: ArrowRightIcon,
  ask: ChatCircleIcon,
  back: CaretLeftIcon,
  bell: BellIcon,
  bellOff: BellSlashIcon,
  calendar: CalendarDotsIcon,
  camera: CameraIcon,
  check: CheckIcon,
  chevronDown: CaretDownIcon,
  chevronRight: CaretRightIcon,
  child: SmileyIcon,
  clock: ClockIcon,
  close: XIcon,
  copy: CopyIcon,
  deadline: FlagIcon,
  delete: TrashIcon,
  edit: PencilSimpleIcon,
  event: CalendarBlankIcon,
  export: ExportIcon,
  file: FileTextIcon,
  google: GoogleLogoIcon,
  hand: HandPalmIcon,
  holiday: SunIcon,
  household: UsersIcon,
  image: ImageIcon,
  info: InfoIcon,
  invite: UserPlusIcon,
  location: MapPinIcon,
  lock: LockSimpleIcon,
  mail: EnvelopeSimpleIcon,
  money: CurrencyGbpIcon,
  offline: WifiSlashIcon,
  paste: ClipboardTextIcon,
  person: UserIcon,
  refresh: ArrowClockwiseIcon,
  repeat: RepeatIcon,
  review: EyeIcon,
  school: GraduationCapIcon,
  search: MagnifyingGlassIcon,
  send: ArrowUpIcon,
  settings: GearSixIcon,
  signOut: SignOutIcon,
  sources: TrayIcon,
  subscription: CreditCardIcon,
  text: TextAaIcon,
  todo: ListChecksIcon,
  undo: ArrowCounterClockwiseIcon,
};

export type IconName = keyof typeof icons;
