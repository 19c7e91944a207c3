import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../../design-system';
import { Row, RowGroup } from '../../ui';
import { useAnnouncement } from '../../ui/useAnnouncement';

export function ProgressRow({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <RowGroup>
      <Row title={message} trailing={<ActivityIndicator aria-hidden color={colors.accent} />} />
    </RowGroup>
  );
}
