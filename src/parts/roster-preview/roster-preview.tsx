import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { MeaningsCard } from '@/parts/car-looks/meanings-card';
import type { Corrections } from '@/transfer/looks/looks';
import type { PreviewRow } from '@/transfer/roster/preview';
import { Button } from '@/ui/button';
import { Column } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { TRAITS } from '@/yard/car-looks';
import { ScaleContext } from '@/parts/layout-form/convert';
import { Section } from '@/parts/layout-form/form-scroll';
import { RefusalBanner } from '@/parts/files/refusal-banner';
import { ColumnChoices } from './column-choices';
import { MendDialog } from './mend-dialog';
import { RowItem } from './preview-row';
import { QuestionCard } from './question-card';
import { TypedLengths } from './typed-lengths';
import type { Preview } from './use-preview';
import { Verdict } from './verdict';

const FORM = 'form';

/** Bad rows come right under the banner about them, and the headings last. */
function itemsOf(rows: readonly PreviewRow[]): (PreviewRow | typeof FORM)[] {
  const having = (...fates: PreviewRow['fate'][]) =>
    rows.filter(({ fate }) => fates.includes(fate));
  return [...having('bad'), FORM, ...having('added', 'known', 'left-out'), ...having('heading')];
}

interface RosterPreviewProps {
  preview: Preview;
  /** Shown above all else. */
  notice?: ReactNode;
  /** Shown above the rows, once nothing is open. */
  children?: ReactNode;
}

/** One question at a time, and then every row as it will be stored. */
export function RosterPreview({ preview, notice, children }: RosterPreviewProps): ReactElement {
  const { question, table, refusal, back } = preview;
  const [mending, setMending] = useState<PreviewRow>();
  const [showsColumns, setShowsColumns] = useState(false);
  const subject = table?.settled.subject ?? 'car';
  const answered = question ? undefined : table;
  const isListed = answered && !answered.lacksLengths;
  const hasLengths = Boolean(table?.settled.columns.length);
  const meanings = table?.looks.meanings ?? [];
  const hasLooks = meanings.length > 0 || preview.added.some((car) => car.kind ?? car.colour);
  const correct = (correction: Corrections): void =>
    preview.answer({ corrections: { ...preview.answers.corrections, ...correction } });
  const typedLengths = answered && answered.unmeasured.length > 0 && (
    <TypedLengths preview={preview} table={answered} />
  );
  const header = (
    <Column style={{ gap: SPACE.m, paddingBottom: SPACE.m }}>
      {notice}
      {refusal && <RefusalBanner refusal={refusal} />}
      {question && (
        <QuestionCard key={question.title} question={question} onReply={preview.reply} />
      )}
      {!hasLengths && typedLengths}
      {isListed && <Verdict preview={preview} table={answered} />}
      {hasLengths && typedLengths}
      {question && back && (
        <Button label="Previous question" icon="back" kind="quiet" onPress={back} />
      )}
      {table && (
        <ColumnChoices
          preview={preview}
          table={table}
          isOpen={showsColumns}
          setOpen={setShowsColumns}
        />
      )}
    </Column>
  );
  return (
    <ScaleContext
      value={{
        scale: preview.scale ?? preview.destination.scale,
        onScale: (scale) => preview.answer({ scale }),
      }}
    >
      <FlatList
        // Each question is read from its top.
        key={question?.title}
        data={isListed ? itemsOf(answered.rows) : []}
        keyExtractor={(item) => (item === FORM ? FORM : String(item.row.number))}
        renderItem={({ item }) =>
          item === FORM ? (
            <Column style={{ gap: SPACE.m, paddingBottom: SPACE.s }}>
              {children}
              {TRAITS.map((trait) => (
                <MeaningsCard key={trait} trait={trait} meanings={meanings} onCorrect={correct} />
              ))}
              <View style={{ paddingHorizontal: SPACE.m }}>
                <Section title="Rows" advice="Numbered as in the file. Tap one to change it." />
              </View>
            </Column>
          ) : (
            <RowItem
              item={item}
              subject={subject}
              hasPicture={hasLooks}
              onPress={() => setMending(item)}
            />
          )
        }
        // Android would take the focus from a field that scrolls out of sight.
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        windowSize={7}
      />
      {mending && table && (
        <MendDialog
          preview={preview}
          settled={table.settled}
          item={mending}
          onClose={() => setMending(undefined)}
        />
      )}
    </ScaleContext>
  );
}
