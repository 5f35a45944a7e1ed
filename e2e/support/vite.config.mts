import { defineConfig, mergeConfig, type Plugin } from 'vite';
import previewConfig from '../../dev/preview/vite.config.mts';

const textSettingsPlugin: Plugin = {
  name: 'text-settings',
  transformIndexHtml: {
    order: 'pre',
    handler: () => [
      {
        tag: 'script',
        attrs: { type: 'module', src: '../testing/exposeTextSettings.ts' },
        injectTo: 'head',
      },
    ],
  },
};

/** The preview, with `window.setTextSettings` added for the browser tests. */
export default defineConfig(environment =>
  mergeConfig(previewConfig(environment), { plugins: [textSettingsPlugin] }),
);
