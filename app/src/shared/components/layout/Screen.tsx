import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  use,
  useDeferredValue,
  useState,
} from 'react';
import { KeyboardAvoidingView, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '@/shared/api';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { ReportSavedAt } from '../feedback/saved-copy';
import { useRefreshControl } from '../feedback/useRefreshControl';
import { FieldScrollView } from './FieldScrollView';

export interface ScreenBodyProps {
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** False for a list or a map, which then gets the whole body with no gutter. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard and the offline banner. */
export function Screen({
  header,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
}: ScreenBodyProps & { header?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const online = useOnline();
  const [savedAt, setSavedAt] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  // The header is committed first, so that the transition starts while the body renders.
  const showsBody = useDeferredValue(true, false);

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {header}
        {!online && <OfflineBanner savedAt={savedAt} />}
        <ReportSavedAt value={setSavedAt}>
          {scroll ? (
            <FieldScrollView
              scrollRef={scrollRef}
              refreshControl={refreshControl}
              contentClassName="grow gap-4 p-4 pb-6"
            >
              {showsBody && children}
            </FieldScrollView>
          ) : (
            <View className="flex-1">{showsBody && children}</View>
          )}
        </ReportSavedAt>
        {showsBody && footer ? (
          <View className="gap-2 border-t border-raised px-4 py-3">{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
