import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ShareIcon from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Share } from 'react-native';
import { ListGroup, ListRow, Sheet, SheetContent } from '../../components/ui';
import { formatAccountExport, splitExportText } from '../../domain/accountExport';
import { getErrorMessage } from '../../domain/errorMessages';
import { useExportAccount } from '../../queries/account';
import { useCounselors } from '../../queries/counselors';
import { showToast } from '../../services/toast';
import { useSession } from '../../stores/sessionContext';
import { useThemeColors } from '../../theme/useThemeColors';

const SHARE_TITLE = 'My Metier data';

/** Shares the user's data as text. An export that is too long for one share is offered in parts. */
export function ExportRow({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { signal } = useSession();
  const colors = useThemeColors();
  const counselors = useCounselors().data ?? [];
  const exportAccount = useExportAccount();
  const [parts, setParts] = useState<string[]>([]);

  function reportError(error: unknown): void {
    if (signal.aborted) return;
    showToast({ message: `Couldn’t export. ${getErrorMessage(error)}`, icon: CircleAlert });
  }

  function shareText(message: string): void {
    Share.share({ title: SHARE_TITLE, message }, { subject: SHARE_TITLE }).catch(reportError);
  }

  async function exportData(): Promise<void> {
    const text = formatAccountExport(await exportAccount.mutateAsync(), counselors);
    const textParts = splitExportText(text);
    if (textParts.length === 1) shareText(text);
    else setParts(textParts);
  }

  return (
    <>
      <ListRow
        icon={ShareIcon}
        title="Export my data"
        aria-busy={exportAccount.isPending}
        isDisabled={isDisabled || exportAccount.isPending}
        trailing={
          exportAccount.isPending && <ActivityIndicator aria-hidden color={colors.primary} />
        }
        onPress={() => exportData().catch(reportError)}
      />
      <Sheet isOpen={parts.length > 0} onClose={() => setParts([])}>
        <SheetContent
          title="Export my data"
          description={`There’s too much to share at once, so it comes in ${parts.length} parts.`}
        >
          <ListGroup>
            {parts.map((part, index) => (
              <ListRow
                key={index}
                icon={ShareIcon}
                title={`Share part ${index + 1}`}
                onPress={() => shareText(part)}
              />
            ))}
          </ListGroup>
        </SheetContent>
      </Sheet>
    </>
  );
}
