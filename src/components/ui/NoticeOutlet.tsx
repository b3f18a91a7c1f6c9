import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Outlet } from '../../context/NoticeContext';
import { useOutletNotices } from '../../hooks/ui/useNotices';
import { spacing } from '../../theme/tokens';
import { NoticeBanner, NoticeToast } from './NoticeViews';

function getLayoutHeight(event: LayoutChangeEvent): number {
  return event.nativeEvent.layout.height;
}

interface NoticeStackProps extends ReturnType<typeof useOutletNotices> {
  maxHeight: number;
  isFullWidth: boolean;
  /** Receives 0 when the last notice ends. */
  onHeightChange?(height: number): void;
}

function NoticeStack({
  plainNotice,
  actionNotice,
  maxHeight,
  isFullWidth,
  onHeightChange,
}: NoticeStackProps) {
  const [actionHeight, setActionHeight] = useState(0);
  const reportEnd = useEffectEvent(() => onHeightChange?.(0));
  useEffect(() => () => reportEnd(), []);
  return (
    <View
      onLayout={event => onHeightChange?.(getLayoutHeight(event))}
      style={[styles.content, isFullWidth && styles.inset]}
    >
      {plainNotice && (
        <NoticeToast
          key={plainNotice.text}
          notice={plainNotice}
          maxHeight={maxHeight - (actionNotice ? actionHeight : 0)}
        />
      )}
      {actionNotice && (
        <NoticeBanner notice={actionNotice} onHeightChange={setActionHeight} />
      )}
    </View>
  );
}

interface NoticeOutletProps extends Pick<NoticeStackProps, 'onHeightChange'> {
  layer: Outlet['layer'];
  /** The height that the parent reserves. Without it the outlet fills the parent's free space. */
  height?: number;
}

/**
 * An area without controls in which notices can appear. While the focused screen has no outlet,
 * or the outlet is too small, a notice without an action waits.
 */
export function NoticeOutlet({
  layer,
  height,
  onHeightChange,
}: NoticeOutletProps) {
  const notices = useOutletNotices(layer);
  const [freeHeight, setFreeHeight] = useState(0);
  const isReserved = height !== undefined;
  return (
    <View
      onLayout={
        isReserved ? undefined : event => setFreeHeight(getLayoutHeight(event))
      }
      style={[styles.clipped, isReserved ? { height } : styles.freeSpace]}
    >
      {(notices.plainNotice || notices.actionNotice) && (
        <NoticeStack
          {...notices}
          maxHeight={isReserved ? Infinity : freeHeight}
          isFullWidth={layer === 'screen' || layer === 'sheet'}
          onHeightChange={onHeightChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: {
    alignSelf: 'stretch',
    flexShrink: 1,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  freeSpace: { flex: 1 },
  // The content grows upwards, so an action stays where it is when another notice arrives.
  content: { position: 'absolute', bottom: 0, width: '100%' },
  inset: { paddingHorizontal: spacing.md },
});
