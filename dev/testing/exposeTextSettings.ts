import { Dimensions } from 'react-native';
import { i18n } from '../../src/shared/i18n';
import { applyFontScale } from './applyFontScale';

export interface TextSettings {
  locale: string;
  fontScale: number;
}

declare global {
  interface Window {
    /** Changes the language and the text size of the running app, which keeps its state. */
    setTextSettings(settings: TextSettings): Promise<void>;
  }
}

let currentFontScale = 1;

// react-native-web always reports a fontScale of 1. This listener runs before those of the app, which get the same object.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = currentFontScale;
});

const textObserver = new MutationObserver(() =>
  applyFontScale(currentFontScale),
);

window.setTextSettings = async ({ locale, fontScale }) => {
  currentFontScale = fontScale;
  textObserver.observe(document.body, { childList: true, subtree: true });
  // Unscaled text must be measured after the app has chosen its layout for the new scale.
  visualViewport?.dispatchEvent(new Event('resize'));
  await i18n.changeLanguage(locale);
  await new Promise(requestAnimationFrame);
  applyFontScale(fontScale);
};
