import type { ReactNode } from 'react';
import type { BoardProps } from '@/board/board';
import type { BoardInput } from '@/board/board-types';
import type { IconName } from '@/ui/icon';
import type { Plan } from '@/yard/plan';
import type { Step } from '@/yard/step';
import type { Search } from './use-solving';

/** A button beside the Planner's status. */
export interface Offer {
  label: string;
  name: string;
  /** Takes the label's place where large text leaves no room for it. */
  icon?: IconName;
  onPress: () => void;
}

/** A gesture that takes a search to turn into moves, which are shown before they are added. */
export interface Errand {
  /** "X to West" */
  title: string;
  /** What is said if no moves can do it. */
  refusal: string;
  search: Search;
  /** What else these steps do, if anything. */
  describeRest(steps: readonly Step[]): string | undefined;
  onAdded(plan: Plan): void;
}

/** A way of making moves by hand. Each kind of layout has its own. */
export interface Planning {
  board: Pick<BoardProps, 'chosen' | 'faded' | 'ways' | 'verdictFor'> & { input: BoardInput };
  /** The train, under the thumb. */
  strip: ReactNode;
  status: string | undefined;
  offer?: Offer;
  errand?: Errand;
  /** Lets go of what is chosen. Undefined when nothing is. */
  cancel: (() => void) | undefined;
  /** The hinted step, until the user chooses otherwise. A tap on its last track makes it. */
  hint: Step | undefined;
  showHint(step: Step): void;
}
