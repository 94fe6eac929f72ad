import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MoreButton, type MenuItem } from '@/ui/menu';
import type { Plan } from '@/yard/plan';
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
      icon: 'preview',
      onPress: () => router.push(routes.sheets(plan.id)),
    },
    {
      label: 'Next plan from here',
      detail: 'Starts where this plan ends',
      icon: 'next',
      onPress: () => router.push(routes.nextPlan(plan.id, plan.moves.length)),
    },
    {
      label: 'Deal a job from here',
      icon: 'deal',
      onPress: () => router.push(routes.dealFromPlan(plan.id)),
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
