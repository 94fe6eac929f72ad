import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TargetList, TargetsBadge } from '@/parts/plan-views/targets-card';
import { Dialog } from '@/ui/dialog';
import { TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { targetStatus } from '@/wording/targets';
import type { YardState } from '@/yard/state';
import type { Aim } from '@/yard/target';

/** The count of targets met, which opens their list: in a large yard, that lies far below. */
export function TargetsButton(props: Aim & { start: YardState }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const badge = <TargetsBadge {...props} />;
  if (props.targets.length === 0) return badge;
  return (
    <>
      <Touchable
        label={`${targetStatus(props)}, show targets`}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        {badge}
      </Touchable>
      {isOpen && (
        <Dialog title="Targets" onClose={() => setOpen(false)}>
          <TargetList {...props} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: TOUCH, justifyContent: 'center' } });
