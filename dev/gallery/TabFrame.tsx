import type { ReactElement, ReactNode } from 'react';
import { HomeTabBar } from '@/app/routing/HomeTabBar';
import type { TabParams } from '@/shared/navigation';
import { ignoreEvent } from './galleryStates';

export function TabFrame({
  tab,
  children,
}: {
  tab: keyof TabParams;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      {children}
      <HomeTabBar selectedName={tab} onSelect={ignoreEvent} />
    </>
  );
}
