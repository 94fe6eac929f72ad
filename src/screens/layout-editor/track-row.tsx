import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { makeStyles } from '@/ui/theme';
import { Toggle } from '@/ui/toggle';
import { SpotsSummary } from './spots/spots-summary';
import { TrackFields } from './track-fields';
import { useRow, type RowProps } from './use-rows';

export const TrackRow = memo(function TrackRow(props: RowProps): ReactElement {
  const { index } = props;
  const { item, change, remove } = useRow(props, 'tracks');
  const styles = useStyles();
  const title = `Track ${index + 1}`;
  return (
    <View style={styles.track}>
      <TrackFields {...props} title={title} />
      <SpotsSummary track={item} />
      <Row>
        <Fill>
          <Toggle
            label={`${title} connected to lead`}
            caption="Connected to lead"
            value={item.connected}
            onChange={(connected) => change({ connected })}
          />
        </Fill>
        <IconButton icon="delete" label={`Delete track ${index + 1}`} onPress={remove} />
      </Row>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  track: { borderBottomWidth: 1, borderColor: colors.line },
}));
