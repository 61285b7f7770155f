import { encodeQR } from 'qr';
import { useState, type JSX } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Field, FieldBox } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/Snackbar';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useRuntime } from '../../hooks/useRuntime';
import { useTranslate } from '../../hooks/useTranslate';
import { PALETTES } from '../../theme/tokens';

const QR_CODE_SIZE = 240;
/** Keeps an address on one line, where it is easy to type off. */
const MAX_ADDRESS_FONT_SCALE = 1.4;

/** Dark on light in both themes, because some scanners cannot read an inverted code. */
function QrCode({ text, label }: { text: string; label: string }): JSX.Element {
  const rows = encodeQR(text, 'raw', { border: 4 });
  const squares = rows.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} className="self-center">
      <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${rows.length} ${rows.length}`}>
        <Rect width={rows.length} height={rows.length} rx={2} fill={PALETTES.light.card} />
        <Path d={squares.join('')} fill={PALETTES.light.text} />
      </Svg>
    </View>
  );
}

export function AddressField({ url }: { url: string }): JSX.Element {
  const translate = useTranslate();
  const showSnackbar = useSnackbar();
  const { textCopier } = useRuntime().platform;
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const isStacked = useIsLargeText();

  function copyAddress(): void {
    textCopier.copyText(url);
    showSnackbar({ message: translate('common.copied') });
  }

  return (
    <Field label={translate('server.address')}>
      <FieldBox className={isStacked ? 'flex-wrap justify-end' : ''}>
        <Text
          weight="mono"
          variant="caption"
          selectable
          maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE}
          className={`pl-3 ${isStacked ? 'w-full pt-3' : 'min-w-0 flex-1 py-2'}`}
        >
          {url}
        </Text>
        <IconButton
          icon="qr-code"
          color="link"
          iconSize={20}
          label={translate('server.showQrCode')}
          onPress={() => setIsQrCodeOpen(true)}
        />
        <IconButton
          icon="copy"
          color="link"
          iconSize={20}
          label={translate('server.copyAddress')}
          onPress={copyAddress}
        />
      </FieldBox>
      <Sheet
        isOpen={isQrCodeOpen}
        onClose={() => setIsQrCodeOpen(false)}
        title={translate('server.qrCode.title')}
      >
        <QrCode text={url} label={translate('server.qrCode.label', { address: url })} />
        <Text weight="mono" maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE} className="text-center">
          {url}
        </Text>
        <Text variant="caption" color="muted" className="text-center">
          {translate('server.qrCode.hint')}
        </Text>
      </Sheet>
    </Field>
  );
}
