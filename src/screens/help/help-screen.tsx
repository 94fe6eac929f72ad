import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/ui/card';
import { Screen, Scroll } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { TOPICS } from './topics';

export const HelpScreen = (): ReactElement => (
  <Screen title="Help">
    <Scroll>
      {TOPICS.map(({ title, points }) => (
        <Card key={title}>
          <Heading variant="title">{title}</Heading>
          {points.map((point, index) =>
            typeof point === 'string' ? (
              <Text key={index}>{point}</Text>
            ) : (
              <View key={index}>
                <Text variant="strong">{point[0]}</Text>
                <Text>{point[1]}</Text>
              </View>
            ),
          )}
        </Card>
      ))}
    </Scroll>
  </Screen>
);
