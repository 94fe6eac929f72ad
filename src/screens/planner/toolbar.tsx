import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EditLayoutButton } from '@/parts/plan-views/review-banner';
import { routes } from '@/parts/navigation/routes';
import { useExportPdf } from '@/parts/plan-views/use-export-pdf';
import { Button, IconButton, ToolButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { SPACE, TOUCH, useTheme } from '@/ui/theme';
import { REAL_LAYOUT_REMINDER } from '@/wording/steps';
import type { Offer } from './planning';
import type { Editing } from './use-editing';

interface ToolbarProps {
  editing: Editing;
  /** Takes the reminder's place. */
  status: string | undefined;
  /** There are targets to meet, from a position that the steps can really reach. */
  hasWorkLeft: boolean;
  isThinking: boolean;
  onHint: () => void;
  offer: Offer | undefined;
  onCancel: (() => void) | undefined;
  onSolve: () => void;
}

const LARGE_TEXT = 1.2;

function OfferButton({ icon, label, name, onPress }: Offer): ReactElement {
  const isLarge = useTheme().textScale > LARGE_TEXT;
  return icon && isLarge ? (
    <IconButton icon={icon} label={name} onPress={onPress} />
  ) : (
    <Button label={label} name={name} kind="quiet" onPress={onPress} />
  );
}

export function Toolbar(props: ToolbarProps): ReactElement {
  const { editing, status, hasWorkLeft, isThinking, offer, onHint, onCancel, onSolve } = props;
  const { layout, plan, fault, undo, redo } = editing;
  const { id } = plan;
  const { exportPdf, isBusy } = useExportPdf(layout, plan);
  return (
    <>
      <View style={styles.status}>
        <View style={styles.words}>
          <Text
            variant={status ? 'barStrong' : 'bar'}
            tone={status ? 'ink' : 'muted'}
            numberOfLines={4}
          >
            {status ?? REAL_LAYOUT_REMINDER}
          </Text>
        </View>
        {offer && <OfferButton {...offer} />}
        {onCancel ? (
          <Button label="Cancel" kind="quiet" onPress={onCancel} />
        ) : fault ? (
          <EditLayoutButton layout={layout} fault={fault} />
        ) : (
          hasWorkLeft && (
            <Button label="Hint" icon="hint" kind="quiet" disabled={isThinking} onPress={onHint} />
          )
        )}
      </View>
      <View style={styles.tools}>
        <ToolButton
          label="Undo"
          icon="undo"
          repeats
          disabled={plan.moves.length === 0}
          onPress={undo}
        />
        <ToolButton label="Redo" icon="redo" repeats disabled={!redo} onPress={() => redo?.()} />
        <ToolButton
          label="History"
          icon="history"
          onPress={() => router.push(routes.history(id))}
        />
        <ToolButton
          label="Export PDF"
          icon="sheet"
          disabled={isBusy}
          onPress={() => void exportPdf()}
        />
        {hasWorkLeft ? (
          <Button label="Solve" kind="primary" grow={1} onPress={onSolve} />
        ) : (
          <Button
            label="Run"
            kind={fault ? 'secondary' : 'signal'}
            grow={1}
            onPress={() => router.push(routes.run(id))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: TOUCH,
    marginVertical: -SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
  words: { flex: 1 },
  tools: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 2 },
});
