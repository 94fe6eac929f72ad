import type { ReactElement } from 'react';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import Columns3Icon from 'lucide-react-native/icons/columns-3';
import CopyIcon from 'lucide-react-native/icons/copy';
import DicesIcon from 'lucide-react-native/icons/dices';
import DownloadIcon from 'lucide-react-native/icons/download';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import EyeIcon from 'lucide-react-native/icons/eye';
import FastForwardIcon from 'lucide-react-native/icons/fast-forward';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FlagIcon from 'lucide-react-native/icons/flag';
import GitBranchIcon from 'lucide-react-native/icons/git-branch';
import HistoryIcon from 'lucide-react-native/icons/history';
import HouseIcon from 'lucide-react-native/icons/house';
import InfoIcon from 'lucide-react-native/icons/info';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import ListOrderedIcon from 'lucide-react-native/icons/list-ordered';
import MinusIcon from 'lucide-react-native/icons/minus';
import PauseIcon from 'lucide-react-native/icons/pause';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlayIcon from 'lucide-react-native/icons/play';
import PlusIcon from 'lucide-react-native/icons/plus';
import Redo2Icon from 'lucide-react-native/icons/redo-2';
import RulerIcon from 'lucide-react-native/icons/ruler';
import Share2Icon from 'lucide-react-native/icons/share-2';
import SkipBackIcon from 'lucide-react-native/icons/skip-back';
import SkipForwardIcon from 'lucide-react-native/icons/skip-forward';
import SquareIcon from 'lucide-react-native/icons/square';
import SquareCheckIcon from 'lucide-react-native/icons/square-check';
import StarIcon from 'lucide-react-native/icons/star';
import TableIcon from 'lucide-react-native/icons/table';
import TrainFrontIcon from 'lucide-react-native/icons/train-front';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import Undo2Icon from 'lucide-react-native/icons/undo-2';
import WandSparklesIcon from 'lucide-react-native/icons/wand-sparkles';
import XIcon from 'lucide-react-native/icons/x';
import type { Tone } from './text';
import { useTheme } from './theme';

const ICONS = {
  add: PlusIcon,
  alert: TriangleAlertIcon,
  back: ChevronLeftIcon,
  backUp: ArchiveIcon,
  branch: GitBranchIcon,
  check: CheckIcon,
  close: XIcon,
  collapse: ChevronUpIcon,
  compare: Columns3Icon,
  copy: CopyIcon,
  deal: DicesIcon,
  delete: Trash2Icon,
  done: CircleCheckIcon,
  edit: PencilIcon,
  expand: ChevronDownIcon,
  first: SkipBackIcon,
  forward: ChevronRightIcon,
  help: CircleQuestionMarkIcon,
  hint: LightbulbIcon,
  history: HistoryIcon,
  home: HouseIcon,
  importFile: DownloadIcon,
  info: InfoIcon,
  last: SkipForwardIcon,
  measure: RulerIcon,
  minus: MinusIcon,
  more: EllipsisIcon,
  next: FastForwardIcon,
  open: CircleIcon,
  pause: PauseIcon,
  play: PlayIcon,
  plans: ListOrderedIcon,
  preview: EyeIcon,
  redo: Redo2Icon,
  share: Share2Icon,
  sheet: FileTextIcon,
  solve: WandSparklesIcon,
  star: StarIcon,
  table: TableIcon,
  target: FlagIcon,
  ticked: SquareCheckIcon,
  train: TrainFrontIcon,
  undo: Undo2Icon,
  unticked: SquareIcon,
};

const RIGID = { flexShrink: 0 };

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = 'ink', size = 20 }: IconProps): ReactElement {
  const Shape = ICONS[name];
  return <Shape size={size} color={useTheme().colors[tone]} style={RIGID} aria-hidden />;
}
