import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useLayout } from '@/storage/hooks';
import { MoreButton, type MenuItem } from '@/ui/menu';
import type { Plan } from '@/yard/plan';
import { leadOn } from './onwards';
import { RenameDialog } from './rename-dialog';
import { routes } from '@/parts/navigation/routes';

interface PlanMenuProps {
  label: string;
  plan: Plan;
  /** After the actions that every plan has. */
  extras: readonly MenuItem[];
}

export function PlanMenu({ label, plan, extras }: PlanMenuProps): ReactElement {
  const [isRenaming, setRenaming] = useState(false);
  const layout = useLayout(plan.layoutId);
  const fromTheEnd = (route: Href) => (): void => {
    if (layout) leadOn(layout, plan, plan.moves.length, () => router.push(route));
  };
  const items: MenuItem[] = [
    {
      label: 'Run',
      detail: 'Step by step, at the layout',
      icon: 'play',
      onPress: () => router.push(routes.run(plan.id)),
    },
    {
      label: 'Edit setup and targets',
      icon: 'target',
      onPress: () => router.push(routes.setup(plan.id)),
    },
    {
      label: 'Preview sheets',
      detail: 'The steps, or a work order for a guest',
      icon: 'preview',
      onPress: () => router.push(routes.sheets(plan.id)),
    },
    {
      label: 'Next plan from here',
      detail: 'Starts where this plan ends',
      icon: 'next',
      onPress: fromTheEnd(routes.nextPlan(plan.id, plan.moves.length)),
    },
    {
      label: 'Deal a job from here',
      icon: 'deal',
      onPress: fromTheEnd(routes.dealFromPlan(plan.id)),
    },
    { label: 'Rename', icon: 'edit', onPress: () => setRenaming(true) },
    ...extras,
  ];
  return (
    <>
      <MoreButton label={label} title={plan.name} items={items} />
      {isRenaming && <RenameDialog plan={plan} onClose={() => setRenaming(false)} />}
    </>
  );
}
