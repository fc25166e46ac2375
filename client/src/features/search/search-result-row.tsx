import { joinDetails } from '@crm/domain/format/labels';
import { formatPhone } from '@crm/domain/rules/phone';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useViewer } from '../../data/viewer.ts';
import { ListRow } from '../../ui/list/list-row.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import type { SearchResult } from './search-queries.ts';
import { SEARCH_SOURCES } from './search-sources.ts';

interface SearchResultRowProps {
  result: SearchResult;
  /** Whether Enter opens this result. */
  isActive: boolean;
  onPress: () => void;
}

export function SearchResultRow({ result, isActive, onPress }: SearchResultRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { region } = useViewer().workspace;
  const { label, icon } = SEARCH_SOURCES[result.entityName];
  const { kind, title, parentName, detail, phone } = result;
  return (
    <View style={isActive && { backgroundColor: colors.primaryContainer }}>
      {kind === 'more' ? (
        <ListRow title={title} icon={Ellipsis} hasChevron onPress={onPress} />
      ) : (
        <ListRow
          title={title}
          subtitle={joinDetails(label, parentName, detail, phone && formatPhone(phone, region))}
          icon={icon}
          onPress={onPress}
        />
      )}
    </View>
  );
}
