import type { ReactElement } from 'react';
import { useDamaged, useLibrary, useWasEmptied } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Row } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Banner, type Mood } from '@/ui/notice';
import { Column } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { showProblem } from '@/ui/toast';
import { countOf } from '@/wording/numbers';
import { listDamage } from './damage-wording';

interface ReportProps {
  mood: Mood;
  title: string;
  detail: string;
  action: string;
  onAction(): Promise<void>;
}

function Report({ action, onAction, ...words }: ReportProps): ReactElement {
  return (
    <Column style={{ paddingBottom: SPACE.s }}>
      <Banner {...words}>
        <Row style={{ paddingTop: SPACE.s }}>
          <Button label={action} onPress={() => void onAction()} />
        </Row>
      </Banner>
    </Column>
  );
}

/** Names the stored work that cannot be read, until the user deletes it. */
export function DamageBanner(): ReactElement | null {
  const library = useLibrary();
  const damaged = useDamaged();
  const wasEmptied = useWasEmptied();
  const discard = (): Promise<void> =>
    library.discardDamaged(damaged).catch(() => showProblem('Could not save that. Try again.'));

  if (wasEmptied) {
    return (
      <Report
        mood="bad"
        title="Your saved layouts are gone"
        detail="Their database was found empty. If you have a backup, bring it in with Import."
        action="Dismiss"
        onAction={discard}
      />
    );
  }
  if (damaged.length === 0) return null;

  const names = listDamage(damaged, library.store.getState().layouts);
  async function askToDiscard(): Promise<void> {
    const hasLayout = damaged.some(({ what }) => what === 'layout');
    const isAgreed = await confirm({
      title: 'Delete what is damaged?',
      message: `This deletes ${names} for good.${hasLayout ? ' A layout’s plans go with it.' : ''}`,
      confirm: 'Delete',
      destructive: true,
    });
    if (isAgreed) await discard();
  }
  return (
    <Report
      mood="caution"
      title={`${countOf(damaged.length, 'saved item')} could not be read`}
      detail={`Damaged, and left untouched: ${names}. Import can bring back what a backup holds.`}
      action="Delete what is damaged"
      onAction={askToDiscard}
    />
  );
}
