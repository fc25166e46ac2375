import { usePreventRemove } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../button.tsx';
import { Divider } from '../card.tsx';
import { confirmDiscard } from '../dialogs/confirm-action.tsx';
import { useGutter, useIsWide } from '../layout.ts';
import { goBack } from '../navigation.ts';
import { useRecordRetention } from '../screen/record-retention.ts';
import { Screen, type ScreenProps } from '../screen/screen.tsx';
import { Fill, Row } from '../stack.tsx';
import { FormError, SubmitButton, useHasUnsavedChanges, useSavedEffect } from './form-parts.tsx';
import type { Form } from './use-form.ts';

export const FORM_MAX_WIDTH = 640;

interface FormScreenProps<V, Result> extends Pick<
  ScreenProps,
  'title' | 'overline' | 'menuActions' | 'accessory' | 'children'
> {
  form: Form<V, Result>;
  backPath: string;
  submitLabel?: string;
  /** Goes back by default. */
  onSaved?: (result: Result) => void;
}

export function FormScreen<V, Result>({
  form,
  submitLabel,
  onSaved,
  children,
  ...screenProps
}: FormScreenProps<V, Result>): ReactNode {
  const isWide = useIsWide();
  const paddingHorizontal = useGutter();
  const isDeleting = screenProps.menuActions?.some((action) => action && action.isDeleting);
  const hasUnsavedChanges = useHasUnsavedChanges(form) && !isDeleting;
  const closeForm = (): void => goBack(screenProps.backPath);

  useSavedEffect(form, onSaved ?? closeForm);
  useRecordRetention(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ repeat }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (!isConfirmed) return;
      form.reset();
      repeat();
    });
  });

  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isWide && styles.wideScrollArea}
        contentContainerStyle={[styles.fields, { paddingHorizontal }]}
      >
        {children}
      </ScrollView>
      <View style={{ maxWidth: FORM_MAX_WIDTH }}>
        <Divider />
      </View>
      <View style={[styles.footer, { paddingHorizontal }]}>
        <FormError form={form} />
        <Row>
          {isWide && <Button label="Cancel" onPress={closeForm} />}
          <Fill>
            <SubmitButton form={form} label={submitLabel} />
          </Fill>
        </Row>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideScrollArea: { flexGrow: 0 },
  fields: { maxWidth: FORM_MAX_WIDTH, gap: 16, paddingTop: 8, paddingBottom: 16 },
  footer: { maxWidth: FORM_MAX_WIDTH, gap: 8, paddingVertical: 12 },
});
