import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { Button, EmptyState, ScreenScrollView, StackScreen, useGoBack } from '../../components/ui';

/** For an unknown route, and for a route whose record no longer exists. */
export function NotFoundScreen(): ReactElement {
  const goBack = useGoBack();
  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon={Compass}
          title="We can’t find that page"
          message="It may have been deleted, or the link may be out of date."
          action={<Button label="Go back" onPress={goBack} />}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
