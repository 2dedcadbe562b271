import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isChildRoute, useIsChildMode } from '../../../services/parent-gate';
import { Button, Column, EmptyState, Screen } from '../../../ui';
import { ChildHome } from './child-home';
import { LeaveChildModeButton } from './leave-child-mode-button';

interface GuardProps {
  routeName: string;
  children: ReactNode;
}

/** In child mode a closed screen of the stack is never mounted, however it was reached. */
export function ChildRouteGuard({ routeName, children }: GuardProps): ReactNode {
  const isClosed = useIsChildMode() && !isChildRoute(routeName);
  return isClosed ? <ClosedRouteView /> : children;
}

/** In child mode every closed tab shows the child's home. */
export function ChildTabGuard({ routeName, children }: GuardProps): ReactNode {
  const isClosed = useIsChildMode() && !isChildRoute(routeName);
  return isClosed ? <ChildHome /> : children;
}

/** Memoized because `Screen` sets the navigator's options, which renders its `screenLayout` again. */
const ClosedRouteView = memo(function ClosedRouteView(): ReactNode {
  const { t } = useTranslation(['settings/parent-gate', 'common']);
  return (
    <Screen title={t('childMode.title')}>
      <EmptyState icon={Lock} title={t('closed.title')} message={t('closed.message')}>
        <Column gap="sm">
          <Button label={t('common:back')} onPress={() => router.back()} />
          <LeaveChildModeButton />
        </Column>
      </EmptyState>
    </Screen>
  );
});
