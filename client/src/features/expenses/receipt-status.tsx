import { formatCount, formatNumber } from '@crm/domain/format/count';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Row } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { useUploads } from '../attachments/upload-list.tsx';

export function ReceiptStatus({
  record: { id, receiptCount },
}: {
  record: { id: string; receiptCount: number | null };
}): ReactNode {
  const { colors } = useAppTheme();
  const uploads = useUploads(id);
  if (uploads.length > 0) {
    const hasFailed = uploads.some(({ progress }) => progress === null);
    return (
      <Row>{hasFailed ? <Badge label="Not sent" tone="danger" /> : <Badge label="Sending…" />}</Row>
    );
  }
  if (!receiptCount) return null;
  return (
    <Row gap={4} accessible role="img" aria-label={formatCount(receiptCount, 'receipt')}>
      <Paperclip size={16} color={colors.onSurfaceVariant} />
      <Text variant="secondary" isTabular>
        {formatNumber(receiptCount)}
      </Text>
    </Row>
  );
}
