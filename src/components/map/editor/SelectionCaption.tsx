import type { ReactElement } from 'react';
import { useGeodata } from '../../../store/hooks';
import { Row } from '../../ui';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getSelectionLabel } from './selection';
import type { Selection } from './selection';

interface SelectionCaptionProps {
  selection: Selection | null;
  note?: string;
}

export function SelectionCaption({ selection, note }: SelectionCaptionProps): ReactElement {
  const geodata = useGeodata();
  const name = selection ? (selection.caption ?? getSelectionLabel(selection, geodata)) : undefined;
  useAnnouncement(name);

  return name === undefined ? (
    <Row title="No place chosen" subtitle="Search above, or move the map" />
  ) : (
    <Row title={name} subtitle={note ?? 'Move the map to adjust the pin'} />
  );
}
