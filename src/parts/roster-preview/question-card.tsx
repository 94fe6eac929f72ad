import { useState, type ReactElement } from 'react';
import type { Question, Reply } from '@/transfer/roster/questions';
import { Button } from '@/ui/button';
import { Card, Fill } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Heading, Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface QuestionCardProps {
  question: Question;
  onReply: (answers: Reply['answers']) => void;
}

/** One question. Replies that would give odd lengths wait behind a button. */
export function QuestionCard({ question, onReply }: QuestionCardProps): ReactElement {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(false);
  const likely = question.replies.filter(({ isUnlikely }) => !isUnlikely);
  const replies = showsAll || likely.length === 0 ? question.replies : likely;
  return (
    <Card>
      <Heading variant="title" aria-live="polite">
        {question.title}
      </Heading>
      {question.detail ? <Text tone="muted">{question.detail}</Text> : null}
      {replies.map(({ label, detail, answers }, index) => (
        <Touchable
          key={index}
          label={label}
          accessibilityHint={detail}
          style={styles.reply}
          onPress={() => onReply(answers)}
        >
          <Fill>
            <Text variant="strong">{label}</Text>
            {detail ? <Text variant="small">{detail}</Text> : null}
          </Fill>
          <Icon name="forward" tone="muted" />
        </Touchable>
      ))}
      {replies.length < question.replies.length && (
        <Button label="More choices" icon="expand" kind="quiet" onPress={() => setShowsAll(true)} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  reply: {
    minHeight: TOUCH + 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.well,
  },
}));
