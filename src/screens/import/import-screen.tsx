import { useEffect, type ReactElement } from 'react';
import { chooseToImport, NONE_CHOSEN, useChosenFiles } from '@/parts/files/chosen-files';
import { fingerprintOf } from '@/parts/files/pick-files';
import { RefusalBanner } from '@/parts/files/refusal-banner';
import { HelpButton } from '@/parts/navigation/help';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Banner, EmptyState } from '@/ui/notice';
import { Screen, Scroll } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { listOf } from '@/wording/names';
import { BackupImport } from './backup-import';
import { JmriImport } from './jmri-import';
import { RosterImport } from './roster-import';

const KINDS = {
  'A backup or a shared layout': 'The .json file that “Back up” or “Share layout” wrote.',
  'A spreadsheet of cars': 'An Excel workbook (.xlsx), CSV or TSV, with a row for each car.',
  'JMRI OperationsPro': 'Everything in its “operations” folder, or only its file of cars.',
};

export function ImportScreen(): ReactElement {
  const chosen = useChosenFiles();
  const { files, found, refusal } = chosen;
  useEffect(() => () => useChosenFiles.setState(NONE_CHOSEN, true), []);
  const unused = found?.kind === 'jmri' ? found.passedOver : [];
  const title = listOf(
    files.flatMap(({ name }) => (unused.includes(name) ? [] : name)),
    1,
  );
  const refused = refusal && <RefusalBanner refusal={refusal} />;
  const moreFiles = (
    <Button label="Add more files" icon="add" onPress={() => void chooseToImport(chosen)} />
  );
  if (found?.kind === 'backup') return <BackupImport title={title} items={found.items} />;
  if (found?.kind === 'jmri') {
    return <JmriImport title={title} {...found} notice={refused} moreFiles={moreFiles} />;
  }
  if (found) {
    const source = { id: fingerprintOf(files), sheets: found.sheets };
    const notice = found.isFromJmri && (
      <>
        {refused}
        <Banner title="The tracks are in OperationsLocationRoster.xml. Without it, only cars are added.">
          {moreFiles}
        </Banner>
      </>
    );
    return <RosterImport key={source.id} title={title} source={source} notice={notice} />;
  }
  if (files.length > 0 && !refusal) {
    return (
      <Screen title="Import" subtitle={title}>
        <EmptyState title="Reading…" />
      </Screen>
    );
  }
  const footer = (
    <>
      {refusal?.kind === 'no-locations' && moreFiles}
      <Button
        label={refusal ? 'Choose other files' : 'Choose files'}
        icon="importFile"
        kind="primary"
        onPress={() => void chooseToImport()}
      />
    </>
  );
  return (
    <Screen title="Import" actions={<HelpButton topic="import" />} footer={footer}>
      <Scroll>
        {refused}
        {Object.entries(KINDS).map(([kind, detail]) => (
          <Card key={kind}>
            <Heading>{kind}</Heading>
            <Text tone="muted">{detail}</Text>
          </Card>
        ))}
      </Scroll>
    </Screen>
  );
}
