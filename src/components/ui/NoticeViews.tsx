import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useNoticeStore, type Notice } from '../../context/NoticeContext';
import { spacing } from '../../theme/tokens';
import { Banner } from './Banner';
import { Button } from './Button';

/** On Android the library animates on the JavaScript thread, which would delay the screen that opens with the notice. */
const TOAST_ANIMATION = { type: 'timing', duration: 0 } as const;

interface NoticeBannerProps {
  notice: Notice;
  onHeightChange(height: number): void;
}

export function NoticeBanner({ notice, onHeightChange }: NoticeBannerProps) {
  const store = useNoticeStore();
  const { tone, text, action } = notice;
  const actionButton = action && (
    <Button
      label={action.label}
      variant="secondary"
      onPress={() => {
        store.removeNotice(notice);
        action.onPress();
      }}
      style={styles.actionButton}
      testID={action.testID}
    />
  );
  return (
    <View
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={styles.notice}
    >
      <Banner
        tone={tone}
        message={text}
        inlineAction={actionButton}
        testID="notice"
      />
    </View>
  );
}

/** Shows notice as soon as it fits in maxHeight. */
export const NoticeToast = memo(function NoticeToastContent(props: {
  notice: Notice;
  maxHeight: number;
}) {
  const { notice, maxHeight } = props;
  const store = useNoticeStore();
  const [height, setHeight] = useState(0);
  const hasSpace = height <= maxHeight;
  useEffect(() => {
    if (hasSpace && height > 0) {
      Toast.show({});
      store.markDisplayed(notice);
    }
  }, [store, hasSpace, height, notice]);

  const renderBanner = () => (
    <NoticeBanner notice={notice} onHeightChange={setHeight} />
  );
  // The library positions a toast absolutely, so this view reserves its height.
  return hasSpace ? (
    <View style={[styles.toastArea, { height }]}>
      <Toast
        type="notice"
        config={{ notice: renderBanner }}
        animationConfig={TOAST_ANIMATION}
        position="bottom"
        bottomOffset={0}
        autoHide={false}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  ) : null;
});

const styles = StyleSheet.create({
  toastArea: { overflow: 'hidden', pointerEvents: 'box-none' },
  notice: { width: '100%', paddingVertical: spacing.xs },
  actionButton: {
    maxWidth: '50%',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
