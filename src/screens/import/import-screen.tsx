import { useEffect, useMemo, type ReactElement } from 'react';
import { chooseToImport, useChosenFiles } from '@/screens/shared/chosen-files';
import { RefusalBanner } from '@/screens/shared/refusal-banner';
import { readFiles } from '@/transfer/files';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen, Scroll } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { listOf } from '@/wording/names';
import { BackupImport } from './backup-import';
import { JmriImport } from './jmri-import';
import { RosterImport } from './roster-import';

const KINDS = {
  'A backup or a shared layout': 'The .json file that “Back up” or “Share layout” wrote.',
  'A spreadsheet of cars': 'Saved as CSV or TSV, with a label and a length for each car.',
  'JMRI OperationsPro':
    'OperationsLocationRoster.xml, OperationsCarRoster.xml and Operations.xml, chosen together. Or its car CSV.',
};

export function ImportScreen(): ReactElement {
  const chosen = useChosenFiles();
  useEffect(() => () => useChosenFiles.setState(null, true), []);
  const found = useMemo(() => (chosen?.ok ? readFiles(chosen.value) : chosen), [chosen]);
  const title = listOf(chosen?.ok ? chosen.value.map(({ name }) => name) : [], 1);
  const moreFiles = (
    <Button label="Add more files" icon="add" onPress={() => void chooseToImport(chosen)} />
  );
  if (found?.ok) {
    const { value } = found;
    if (value.kind === 'backup') return <BackupImport title={title} items={value.items} />;
    if (value.kind === 'roster') return <RosterImport title={title} roster={value.roster} />;
    return <JmriImport title={title} railway={value.railway} moreFiles={moreFiles} />;
  }
  const footer = (
    <>
      {found?.fault.kind === 'needs-locations' && moreFiles}
      <Button
        label={found ? 'Choose other files' : 'Choose files'}
        icon="importFile"
        kind="primary"
        onPress={() => void chooseToImport()}
      />
    </>
  );
  return (
    <Screen title="Import" footer={footer}>
      <Scroll>
        {found && <RefusalBanner refusal={found.fault} />}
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
