import archive from '@lucide/icons/icons/archive';
import arrowDown from '@lucide/icons/icons/arrow-down';
import arrowLeft from '@lucide/icons/icons/arrow-left';
import arrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import arrowRight from '@lucide/icons/icons/arrow-right';
import arrowUp from '@lucide/icons/icons/arrow-up';
import check from '@lucide/icons/icons/check';
import chevronDown from '@lucide/icons/icons/chevron-down';
import chevronLeft from '@lucide/icons/icons/chevron-left';
import chevronRight from '@lucide/icons/icons/chevron-right';
import chevronUp from '@lucide/icons/icons/chevron-up';
import circle from '@lucide/icons/icons/circle';
import circleCheck from '@lucide/icons/icons/circle-check';
import circleQuestionMark from '@lucide/icons/icons/circle-question-mark';
import columns3 from '@lucide/icons/icons/columns-3';
import copy from '@lucide/icons/icons/copy';
import dices from '@lucide/icons/icons/dices';
import download from '@lucide/icons/icons/download';
import ellipsis from '@lucide/icons/icons/ellipsis';
import eye from '@lucide/icons/icons/eye';
import fastForward from '@lucide/icons/icons/fast-forward';
import fileText from '@lucide/icons/icons/file-text';
import flag from '@lucide/icons/icons/flag';
import gitBranch from '@lucide/icons/icons/git-branch';
import house from '@lucide/icons/icons/house';
import info from '@lucide/icons/icons/info';
import lightbulb from '@lucide/icons/icons/lightbulb';
import link from '@lucide/icons/icons/link';
import list from '@lucide/icons/icons/list';
import listOrdered from '@lucide/icons/icons/list-ordered';
import mapPin from '@lucide/icons/icons/map-pin';
import minus from '@lucide/icons/icons/minus';
import paint from '@lucide/icons/icons/palette';
import pause from '@lucide/icons/icons/pause';
import pencil from '@lucide/icons/icons/pencil';
import play from '@lucide/icons/icons/play';
import plus from '@lucide/icons/icons/plus';
import redo2 from '@lucide/icons/icons/redo-2';
import repeat from '@lucide/icons/icons/repeat';
import rotateCcwClock from '@lucide/icons/icons/rotate-ccw-clock';
import ruler from '@lucide/icons/icons/ruler';
import scissors from '@lucide/icons/icons/scissors';
import share2 from '@lucide/icons/icons/share-2';
import signpost from '@lucide/icons/icons/signpost';
import skipBack from '@lucide/icons/icons/skip-back';
import skipForward from '@lucide/icons/icons/skip-forward';
import split from '@lucide/icons/icons/split';
import square from '@lucide/icons/icons/square';
import squareCheck from '@lucide/icons/icons/square-check';
import star from '@lucide/icons/icons/star';
import table from '@lucide/icons/icons/table';
import trainFront from '@lucide/icons/icons/train-front';
import trash from '@lucide/icons/icons/trash';
import triangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import trophy from '@lucide/icons/icons/trophy';
import undo2 from '@lucide/icons/icons/undo-2';
import wandSparkles from '@lucide/icons/icons/wand-sparkles';
import x from '@lucide/icons/icons/x';
import zoomIn from '@lucide/icons/icons/zoom-in';
import zoomOut from '@lucide/icons/icons/zoom-out';

/** Lucide's icons, by what they mean here. */
export const ICONS = {
  add: plus,
  alert: triangleExclamationPoint,
  back: chevronLeft,
  backUp: archive,
  branch: gitBranch,
  change: arrowLeftRight,
  check,
  close: x,
  collapse: chevronUp,
  compare: columns3,
  copy,
  deal: dices,
  delete: trash,
  done: circleCheck,
  down: arrowDown,
  edit: pencil,
  expand: chevronDown,
  first: skipBack,
  flip: arrowLeftRight,
  forward: chevronRight,
  goLeft: arrowLeft,
  goRight: arrowRight,
  help: circleQuestionMark,
  hint: lightbulb,
  history: rotateCcwClock,
  home: house,
  importFile: download,
  info,
  join: link,
  last: skipForward,
  list,
  measure: ruler,
  minus,
  more: ellipsis,
  next: fastForward,
  open: circle,
  oval: repeat,
  paint,
  part: scissors,
  pause,
  plans: listOrdered,
  play,
  preview: eye,
  redo: redo2,
  share: share2,
  sheet: fileText,
  signpost,
  solve: wandSparkles,
  spot: mapPin,
  star,
  table,
  target: flag,
  ticked: squareCheck,
  trackPlan: split,
  train: trainFront,
  trophy,
  undo: undo2,
  unticked: square,
  up: arrowUp,
  zoomIn,
  zoomOut,
};
