import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner, Column, IconButton, TextField } from '../../../design-system';
import type { ScanResult } from '../../../shared/picking/scanning';

export interface ScanFieldHandle {
  /** Takes the focus back for the scanner, without opening the on-screen keyboard. */
  restoreFocus(): void;
}

interface ScanFieldProps {
  ref: Ref<ScanFieldHandle>;
  result: ScanResult | undefined;
  onScan: (code: string) => void;
}

/** Takes codes from a scanner in keyboard mode. It holds the focus, and opens the on-screen keyboard only on request. */
export function ScanField({ ref, result, onScan }: ScanFieldProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [isTyping, setIsTyping] = useState(false);
  useImperativeHandle(ref, () => ({
    restoreFocus() {
      if (!isTyping) {
        inputRef.current?.focus();
      }
    },
  }));

  function submitCode(text: string): void {
    inputRef.current?.clear();
    if (text.trim() !== '') {
      onScan(text.trim());
    }
  }

  return (
    <Column gap="sm">
      {/* The input is uncontrolled, because a scanner types faster than a controlled value is rendered. */}
      <TextField
        // showSoftInputOnFocus takes effect only when an input gains the focus.
        key={String(isTyping)}
        ref={inputRef}
        label={t('picking.scan.label')}
        placeholder={t('picking.scan.label')}
        isLabelHidden
        icon={ScanBarcode}
        autoFocus
        showSoftInputOnFocus={isTyping}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="enter"
        maxLength={80}
        maxFontSizeMultiplier={1.4}
        blurOnSubmit={false}
        onPress={() => setIsTyping(true)}
        onSubmitEditing={({ nativeEvent }) => submitCode(nativeEvent.text)}
        trailing={
          <IconButton
            variant="plain"
            icon={isTyping ? KeyboardOff : Keyboard}
            accessibilityLabel={t(
              isTyping
                ? 'picking.scan.hideKeyboard'
                : 'picking.scan.showKeyboard',
            )}
            onPress={() => setIsTyping(!isTyping)}
          />
        }
      />
      {result && <ScanFeedback result={result} />}
    </Column>
  );
}

function ScanFeedback({ result }: { result: ScanResult }) {
  const { t } = useTranslation();
  const isAccepted = result.kind === 'counted' || result.kind === 'completed';
  return (
    <Banner
      tone={isAccepted ? 'info' : 'danger'}
      icon={isAccepted ? CircleCheck : CircleAlert}
      message={t(`picking.scan.results.${result.kind}`, { replace: result })}
    />
  );
}
