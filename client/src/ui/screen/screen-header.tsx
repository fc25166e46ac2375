import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Action, Button, IconButton } from '../button.tsx';
import { useGutter, useIsWide } from '../layout.ts';
import { type MenuAction, MenuButton } from '../menu-button.tsx';
import { goBack, openSearch } from '../navigation.ts';
import { Row } from '../stack.tsx';
import { Text } from '../text.tsx';

/** Buttons that would leave a record's title less room than this wrap onto a row of their own. */
const MIN_WIDE_TITLE_WIDTH = 280;

export interface IconAction extends Action {
  icon: LucideIcon;
  /** On a phone, a header lists the action in its menu instead of showing its icon. */
  isInfrequent?: boolean;
}

export interface ScreenHeaderProps {
  title: string;
  /** Small text above the title. */
  overline?: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  badge?: ReactNode;
  /** Shows a back button, which opens this path when there is no history. */
  backPath?: string;
  /** A floating button on a phone; a filled button on a wide screen. */
  primaryAction?: IconAction | false;
  /** Icon buttons on a phone; labelled buttons on a wide screen. */
  actions?: (IconAction | false)[];
  menuActions?: (MenuAction | false)[];
  /** Shown before the actions. */
  leadingAccessory?: ReactNode;
  /** Shown after the actions. */
  accessory?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  badge,
  backPath,
  primaryAction,
  actions = [],
  menuActions = [],
  leadingAccessory,
  accessory,
}: ScreenHeaderProps): ReactNode {
  const isWide = useIsWide();
  const gutter = useGutter();
  const ActionButton = isWide ? Button : IconButton;
  // A record's name can be long, so on a phone it gets a row of its own.
  const hasOwnTitleRow = !isWide && backPath !== undefined && Boolean(badge ?? subtitle);
  const isPhoneTab = !isWide && backPath === undefined;
  const shownActions = actions.filter((action) => action !== false);
  const isInMenu = (action: IconAction): boolean => !isWide && action.isInfrequent === true;
  const buttonActions = shownActions.filter((action) => !isInMenu(action));

  const titleBlock = (
    <>
      {overline && (
        <Text variant="secondary" numberOfLines={1}>
          {overline}
        </Text>
      )}
      <Row style={hasOwnTitleRow && styles.spreadRow}>
        <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {badge}
      </Row>
      {typeof subtitle === 'string' ? (
        <Text variant="secondary" numberOfLines={2} style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : (
        subtitle
      )}
    </>
  );

  return (
    <View style={{ paddingHorizontal: gutter, paddingTop: isWide ? 20 : 8, paddingBottom: 8 }}>
      <Row gap={4} style={[styles.toolbar, isWide && styles.wideToolbar]}>
        {backPath !== undefined && (
          <View style={styles.backButton}>
            <IconButton label="Back" icon={ArrowLeft} onPress={() => goBack(backPath)} />
          </View>
        )}
        <View
          style={{ flex: 1, minWidth: isWide && backPath !== undefined ? MIN_WIDE_TITLE_WIDTH : 0 }}
        >
          {!hasOwnTitleRow && titleBlock}
        </View>
        <Row gap={isWide ? 8 : 0} style={!isWide && styles.iconButtons}>
          {isPhoneTab && (
            <IconButton label="Search everything" icon={Search} onPress={openSearch} />
          )}
          {leadingAccessory}
          {buttonActions.map((action) => (
            <ActionButton key={action.label} {...action} />
          ))}
          {isWide && primaryAction && <Button {...primaryAction} variant="primary" />}
          <MenuButton title={title} actions={[...shownActions.filter(isInMenu), ...menuActions]} />
          {accessory}
        </Row>
      </Row>
      {hasOwnTitleRow && titleBlock}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { minHeight: 48 },
  wideToolbar: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  // Negative margins align the icons, not their touch targets, with the content.
  backButton: { marginLeft: -10 },
  iconButtons: { marginRight: -10 },
  spreadRow: { justifyContent: 'space-between' },
  title: { flexShrink: 1, minWidth: 0 },
  subtitle: { marginTop: 4 },
});
