import { useEffect, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { YardPicture } from '@/board/yard-picture';
import { HelpButton } from '@/parts/navigation/help';
import { useLibrary } from '@/storage/hooks';
import type { Arrival } from '@/transfer/arrivals';
import { Button } from '@/ui/button';
import { Card, Fill, Row } from '@/ui/card';
import { Badge, Banner, EmptyState, type Mood } from '@/ui/notice';
import { Column, goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE, useTheme } from '@/ui/theme';
import { countOf } from '@/wording/numbers';
import type { LayoutWithPlans } from '@/yard/plan';
import { replayPlan } from '@/yard/replay';
import { arrivalsIn } from './arrivals';
import { useAdd } from './use-add';

const FATES: Record<Arrival['fate'], { label: string; mood: Mood; detail?: string }> = {
  added: { label: 'New', mood: 'good' },
  copied: {
    label: 'Copy',
    mood: 'caution',
    detail: 'It differs from the one that you have, which stays as it is.',
  },
  skipped: { label: 'Skipped', mood: 'muted', detail: 'You have it already, with the same plans.' },
};

function ArrivalCard({ fate, item: { layout, plans } }: Arrival): ReactElement {
  const { detail, ...badge } = FATES[fate];
  const unwell = plans.filter((plan) => replayPlan(layout, plan).fault).length;
  const counts = [
    countOf(layout.tracks.length, 'track'),
    countOf(layout.cars.length, 'car'),
    countOf(plans.length, 'plan'),
  ];
  return (
    <Column style={{ paddingBottom: SPACE.s }}>
      <Card>
        <Row style={{ flexWrap: 'wrap', columnGap: SPACE.m }}>
          <YardPicture layout={layout} plan={plans[0]} />
          <Fill style={{ minWidth: 130 * useTheme().textScale }}>
            <Text variant="strong">{layout.name}</Text>
            <Text variant="small" tone="muted">
              {counts.join(' · ')}
            </Text>
          </Fill>
        </Row>
        <Row style={{ flexWrap: 'wrap' }}>
          <Badge {...badge} />
          {unwell > 0 && <Badge mood="bad" label={`Needs review: ${countOf(unwell, 'plan')}`} />}
        </Row>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Card>
    </Column>
  );
}

export function BackupImport(props: { title: string; items: LayoutWithPlans[] }): ReactElement {
  const { title, items } = props;
  const library = useLibrary();
  const { add, isAdding } = useAdd();
  const [arrivals, setArrivals] = useState<Arrival[] | 'failed'>();
  useEffect(() => {
    arrivalsIn(library, items).then(setArrivals, () => setArrivals('failed'));
  }, [library, items]);
  const list = Array.isArray(arrivals) ? arrivals : [];
  const footer = (
    <Button
      label="Add"
      kind="primary"
      disabled={isAdding || list.every(({ fate }) => fate === 'skipped')}
      onPress={() => void add(items).then((added) => added && goBack())}
    />
  );
  return (
    <Screen
      title="Import backup"
      subtitle={title}
      actions={<HelpButton topic="backups" />}
      footer={footer}
    >
      {arrivals === 'failed' && (
        <Banner mood="bad" title="Your own plans could not be read, to compare. Try again." />
      )}
      {items.length === 0 && <EmptyState title="No layouts" detail="This backup is empty." />}
      <FlatList
        data={list}
        tabIndex={0}
        keyExtractor={({ item }) => item.layout.id}
        renderItem={({ item }) => <ArrivalCard {...item} />}
      />
    </Screen>
  );
}
