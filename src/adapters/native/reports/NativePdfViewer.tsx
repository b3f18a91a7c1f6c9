import { ActivityIndicator, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { convertPathToUri } from '../../paths';
import type { PdfViewerProps } from '../../reports';

const FIT_TO_WIDTH = 0;
/** Enlarges the report's 8 pt text to about 20 dp on a 360 dp screen. */
const MAX_SCALE = 4;

const renderSpinner = () => <ActivityIndicator />;

export function NativePdfViewer({
  path,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps) {
  return (
    <Pdf
      source={{ uri: convertPathToUri(path) }}
      trustAllCerts={false}
      fitPolicy={FIT_TO_WIDTH}
      maxScale={MAX_SCALE}
      renderActivityIndicator={renderSpinner}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
      style={styles.viewer}
    />
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});
