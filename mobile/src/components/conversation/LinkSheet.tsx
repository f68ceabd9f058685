import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Link } from '../../domain/markdown';
import { ConfirmSheet, ListGroup, ListRow, type SheetControlProps } from '../ui';

export function LinkSheet({
  link,
  ...sheetProps
}: SheetControlProps & { link: Link }): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Open this link?"
      message="It leaves Metier for the site below. Links from an AI can be wrong."
      confirmLabel="Open link"
      onConfirm={() => Linking.openURL(link.href)}
    >
      <ListGroup>
        <ListRow icon={Globe} title={link.host} />
      </ListGroup>
    </ConfirmSheet>
  );
}
