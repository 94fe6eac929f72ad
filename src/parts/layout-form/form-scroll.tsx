import type { ReactElement, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Column } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { UNDER_TOAST } from '@/ui/toast-room';
import { FormContext, type Form } from './form-field';

/** The room needed under a field: for its error, and for the footer that rides on the keyboard. */
const FOOTER_AND_ERROR = 136;

/** A column of cards that keeps the field being typed in above the keyboard. */
export const FormScroll = (props: { form: Form; children: ReactNode }): ReactElement => (
  <FormContext value={props.form}>
    <KeyboardAwareScrollView bottomOffset={FOOTER_AND_ERROR} keyboardShouldPersistTaps="handled">
      <Column style={{ gap: SPACE.m, paddingBottom: UNDER_TOAST }}>{props.children}</Column>
    </KeyboardAwareScrollView>
  </FormContext>
);

export const Section = ({ title, advice }: { title: string; advice: string }): ReactElement => (
  <>
    <Heading>{title}</Heading>
    <Text variant="small" tone="muted">
      {advice}
    </Text>
  </>
);
