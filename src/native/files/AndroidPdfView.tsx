import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../platform/files';

const VIEW_STYLE = { flex: 1, backgroundColor: 'transparent' };

export function AndroidPdfView({ localPath, onPageChange, onError }: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri: `file://${localPath}` }}
      style={VIEW_STYLE}
      fitPolicy={0}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
    />
  );
}
