import type { RecordOf } from '@crm/domain/schema/registry';
import { STARTERS } from '@crm/domain/starters/index';
import type { Starter } from '@crm/domain/starters/starter';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../data/client-context.tsx';
import { CardList } from '../../ui/card.tsx';
import { FORM_MAX_WIDTH } from '../../ui/form/form-screen.tsx';
import { createRenameAction } from '../../ui/form/rename-action.tsx';
import { ListRow } from '../../ui/list/list-row.tsx';
import { ListSection } from '../../ui/list/list-section.tsx';
import { MenuButton } from '../../ui/menu-button.tsx';
import { openNewForm } from '../../ui/navigation.ts';
import { Screen, ScrollBody } from '../../ui/screen/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useDeleteAction } from '../../ui/use-delete-action.ts';
import { describePlan, listTemplates } from './template-queries.ts';

const INITIAL_ROW_COUNT = 20;

function TemplateRow({
  template,
  menu,
}: {
  template: RecordOf<'templates'> | Starter;
  menu?: ReactNode;
}): ReactNode {
  const isOnline = useIsOnline();
  const startEvent = (): void => openNewForm('events', { templateId: template.id });
  return (
    <ListRow
      title={template.name}
      subtitle={describePlan(template.plan)}
      hasChevron={isOnline && !menu}
      trailingControl={menu}
      onPress={isOnline ? startEvent : undefined}
    />
  );
}

function TemplateMenu({ template }: { template: RecordOf<'templates'> }): ReactNode {
  const renameAction = createRenameAction({
    entityName: 'templates',
    record: template,
    title: 'Rename template',
    fieldName: 'name',
    fieldLabel: 'Template name',
  });
  const deleteAction = useDeleteAction({ entityName: 'templates', record: template });
  return (
    <MenuButton
      title={template.name}
      label={`Actions for ${template.name}`}
      actions={[renameAction, deleteAction]}
    />
  );
}

export function TemplatesScreen(): ReactNode {
  return (
    <Screen title="Templates" backPath="/events">
      <ScrollBody maxWidth={FORM_MAX_WIDTH}>
        <Text tone="muted">Choose one to start an event from it.</Text>
        <ListSection
          title="Your templates"
          listRows={listTemplates}
          filter=""
          initialRowCount={INITIAL_ROW_COUNT}
          renderRow={(template) => (
            <TemplateRow template={template} menu={<TemplateMenu template={template} />} />
          )}
          emptyMessage="None yet. Open an event that you would run again, and choose “Save as template” in its menu."
        />
        <Section title="Starters">
          <CardList>
            {STARTERS.map((starter) => (
              <TemplateRow key={starter.id} template={starter} />
            ))}
          </CardList>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
